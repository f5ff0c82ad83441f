import { useTranslation } from 'react-i18next'

import type { FormField } from '../../api/generated'
import { ClockFormFields } from '../../components/clockForm/ClockFormFields'
import { useClockForm } from '../../components/clockForm/useClockForm'
import { SubmitButton } from '../../components/form/SubmitButton'
import { useFormSubmission } from '../../components/form/useFormSubmission'
import { Sheet } from '../../components/Sheet'
import { useSnackbar } from '../../context/SnackbarProvider'

interface FormPreviewSheetProps {
    readonly fields: readonly FormField[]
    readonly onClose: () => void
}

export function FormPreviewSheet({ fields, onClose }: FormPreviewSheetProps) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const form = useClockForm(fields)
    const submission = useFormSubmission(form, () => {
        onClose()
        showSnackbar(t('forms.previewValid'))
        return Promise.resolve()
    })

    return (
        <Sheet
            title={t('forms.preview')}
            subtitle={t('forms.previewHelp')}
            onClose={onClose}
        >
            <ClockFormFields control={form.control} fields={fields} />
            <SubmitButton
                label={t('forms.checkAnswers')}
                submission={submission}
            />
        </Sheet>
    )
}
