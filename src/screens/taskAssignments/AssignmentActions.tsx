import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import {
    useStopTaskAssignmentMutation,
    type TaskAssignment,
} from '../../api/generated'
import { ListCard } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { IconButton } from '../../components/IconButton'
import { ListRow } from '../../components/ListRow'
import { Sheet } from '../../components/Sheet'
import { useConfirmation } from '../../context/ConfirmationProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useSaveTemplate } from './useSaveTemplate'

interface AssignmentActionsProps {
    readonly assignment: TaskAssignment
}

export function AssignmentActions({ assignment }: AssignmentActionsProps) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const requestConfirmation = useConfirmation()
    const menu = useDisclosure()
    const { run: saveTemplate } = useAsyncAction(useSaveTemplate())
    const [stopAssignment] = useStopTaskAssignmentMutation()
    const { id, title, stopped_at } = assignment

    const { run: confirmStop } = useAsyncAction(async () => {
        const isConfirmed = await requestConfirmation({
            title: t('taskAssignments.detail.stopTitle'),
            message: t('taskAssignments.detail.stopMessage'),
            confirmLabel: t('taskAssignments.detail.stop'),
            isDestructive: true,
        })
        if (isConfirmed) {
            await stopAssignment({ id }).unwrap()
            showSnackbar(t('taskAssignments.detail.stopSuccess'))
        }
    })

    const renderMenuRow = (
        icon: string,
        label: string,
        onPress: () => void,
    ) => (
        <ListRow
            title={label}
            leading={<Icon source={icon} />}
            trailing={null}
            onPress={() => {
                menu.close()
                onPress()
            }}
        />
    )

    return (
        <>
            {stopped_at === null && (
                <IconButton
                    icon="pencil-outline"
                    label={t('common.edit')}
                    onPress={() => router.push(`/task-assignments/${id}/edit`)}
                />
            )}
            <IconButton
                icon="dots-vertical"
                label={t('taskAssignments.detail.moreActions')}
                onPress={menu.open}
            />
            {menu.isOpen && (
                <Sheet title={title} onClose={menu.close}>
                    <ListCard>
                        {renderMenuRow(
                            'content-copy',
                            t('taskAssignments.detail.assignAgain'),
                            () => router.push(`/task-assignments/${id}/copy`),
                        )}
                        {renderMenuRow(
                            'content-save-outline',
                            t('taskAssignments.templates.save'),
                            () => saveTemplate(assignment),
                        )}
                        {stopped_at === null &&
                            renderMenuRow(
                                'stop-circle-outline',
                                t('taskAssignments.detail.stop'),
                                confirmStop,
                            )}
                    </ListCard>
                </Sheet>
            )}
        </>
    )
}
