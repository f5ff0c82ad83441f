import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import {
    useDeleteShiftMutation,
    useUpdateShiftMutation,
    type Shift,
} from '../../api/generated'
import { Button, ButtonRow } from '../../components/Button'
import { IconButton } from '../../components/IconButton'
import { goBack } from '../../components/navigation/goBack'
import { SelectSheet } from '../../components/SelectSheet'
import { useConfirmation } from '../../context/ConfirmationProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useEmployeeOptions } from '../../hooks/useOptions'

interface ShiftProps {
    readonly shift: Shift
}

export function ShiftHeaderActions({ shift }: ShiftProps) {
    const { t } = useTranslation()
    const requestConfirmation = useConfirmation()
    const showSnackbar = useSnackbar()
    const [deleteShift] = useDeleteShiftMutation()
    const textKey =
        shift.status === 'draft'
            ? 'schedule.deleteDraft'
            : 'schedule.cancelShift'

    const deleteAction = useAsyncAction(async () => {
        const isConfirmed = await requestConfirmation({
            title: t(`${textKey}.confirmTitle`),
            message: t(`${textKey}.confirmMessage`, { name: shift.user_name }),
            confirmLabel: t(`${textKey}.action`),
            cancelLabel: t('schedule.keepShift'),
            isDestructive: true,
        })
        if (isConfirmed) {
            await deleteShift({ id: shift.id }).unwrap()
            showSnackbar(t(`${textKey}.done`))
            goBack()
        }
    })

    return (
        <>
            <IconButton
                icon="pencil-outline"
                label={t('schedule.editShift')}
                onPress={() => router.navigate(`/shifts/${shift.id}/edit`)}
            />
            <IconButton
                icon="delete-outline"
                label={t(`${textKey}.action`)}
                onPress={deleteAction.run}
            />
        </>
    )
}

function ReassignButton({ shift }: ShiftProps) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const sheet = useDisclosure()
    const employeeOptions = useEmployeeOptions()
    const [updateShift] = useUpdateShiftMutation()

    const reassignAction = useAsyncAction(async (userId: string) => {
        const newShift = await updateShift({
            id: shift.id,
            patchedShiftRequest: { user_id: userId },
        }).unwrap()
        showSnackbar(t('schedule.reassign.done', { name: newShift.user_name }))
        // Reassigning a published shift replaces it with one that has a new id.
        router.setParams({ id: newShift.id })
    })

    return (
        <>
            <Button
                mode="outlined"
                icon="account-switch-outline"
                loading={reassignAction.isRunning}
                onPress={sheet.open}
            >
                {t('schedule.reassign.action')}
            </Button>
            {sheet.isOpen && (
                <SelectSheet
                    title={t('schedule.reassign.title')}
                    options={employeeOptions.filter(
                        ({ value }) => value !== shift.user_id,
                    )}
                    onChange={reassignAction.run}
                    onClose={sheet.close}
                />
            )}
        </>
    )
}

function PublishButton({ shift }: ShiftProps) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const [updateShift] = useUpdateShiftMutation()

    const publishAction = useAsyncAction(async () => {
        await updateShift({
            id: shift.id,
            patchedShiftRequest: { status: 'published' },
        }).unwrap()
        showSnackbar(t('schedule.publish.done', { count: 1 }))
    })

    return (
        <Button
            mode="contained"
            loading={publishAction.isRunning}
            onPress={publishAction.run}
        >
            {t('schedule.publish.action')}
        </Button>
    )
}

export function ShiftFooterActions({ shift }: ShiftProps) {
    return (
        <ButtonRow>
            <ReassignButton shift={shift} />
            {shift.status === 'draft' && <PublishButton shift={shift} />}
        </ButtonRow>
    )
}
