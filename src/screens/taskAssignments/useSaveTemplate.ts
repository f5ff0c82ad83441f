import { useTranslation } from 'react-i18next'

import { useCreateTaskTemplateMutation } from '../../api/generated'
import { useSnackbar } from '../../context/SnackbarProvider'
import { pickContent, type TaskContent } from './assignmentValues'

export function useSaveTemplate() {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const [createTemplate] = useCreateTaskTemplateMutation()

    return async (content: TaskContent) => {
        await createTemplate({
            taskTemplateRequest: pickContent(content),
        }).unwrap()
        showSnackbar(t('taskAssignments.templates.saved'))
    }
}
