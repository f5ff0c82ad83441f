import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import {
    useDeleteTaskTemplateMutation,
    useListTaskTemplatesQuery,
    type TaskTemplate,
} from '../../api/generated'
import { CardList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { IconAvatar } from '../../components/IconAvatar'
import { IconButton } from '../../components/IconButton'
import { ListRow } from '../../components/ListRow'
import { QueryState } from '../../components/QueryState'
import { useConfirmation } from '../../context/ConfirmationProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { joinDetails } from '../../utils/details'
import { useTaskText } from '../tasks/useTaskText'

interface TemplateRowProps {
    readonly template: TaskTemplate
}

function TemplateRow({
    template: { id, title, checklist, repeat_weekdays },
}: TemplateRowProps) {
    const { t } = useTranslation()
    const { describeRepeat } = useTaskText()
    const showSnackbar = useSnackbar()
    const requestConfirmation = useConfirmation()
    const [deleteTemplate] = useDeleteTaskTemplateMutation()

    const deletion = useAsyncAction(async () => {
        const isConfirmed = await requestConfirmation({
            title: t('taskAssignments.templates.deleteTitle'),
            message: t('taskAssignments.templates.deleteMessage', { title }),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        })
        if (isConfirmed) {
            await deleteTemplate({ id }).unwrap()
            showSnackbar(t('taskAssignments.templates.deleted'))
        }
    })

    return (
        <ListRow
            title={title}
            description={joinDetails(
                t('taskAssignments.itemCount', { count: checklist.length }),
                describeRepeat(repeat_weekdays),
            )}
            leading={<IconAvatar icon="clipboard-text-outline" />}
            action={
                <IconButton
                    icon="delete-outline"
                    label={t('taskAssignments.templates.delete', { title })}
                    onPress={deletion.run}
                />
            }
            onPress={() =>
                router.push(`/task-assignments/new?template_id=${id}`)
            }
        />
    )
}

export function TemplateList() {
    const { t } = useTranslation()
    const templatesQuery = useListTaskTemplatesQuery({})

    return (
        <QueryState query={templatesQuery}>
            {({ results: templates }) => (
                <CardList
                    items={templates}
                    getKey={(template) => template.id}
                    renderItem={(template) => (
                        <TemplateRow template={template} />
                    )}
                    emptyState={
                        <EmptyState
                            icon="clipboard-text-multiple-outline"
                            title={t('taskAssignments.templates.emptyTitle')}
                            description={t(
                                'taskAssignments.templates.emptyDescription',
                            )}
                        />
                    }
                    onRefresh={templatesQuery.refetch}
                />
            )}
        </QueryState>
    )
}
