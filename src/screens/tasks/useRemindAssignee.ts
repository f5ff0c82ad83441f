import { useTranslation } from 'react-i18next'

import {
    useRemindTaskAssigneeMutation,
    type TaskItemSummary,
} from '../../api/generated'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'

export function useRemindAssignee() {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const [remindAssignee] = useRemindTaskAssigneeMutation()

    return useAsyncAction(async ({ id, assignee_name }: TaskItemSummary) => {
        await remindAssignee({ id }).unwrap()
        showSnackbar(t('tasks.reminderSentTo', { name: assignee_name }))
    })
}
