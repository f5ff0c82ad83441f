import {
    get,
    useFormState,
    type FieldPath,
    type FieldValues,
    type UseFormReturn,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { getErrorMessage, getFieldErrors } from '../../api/errors'
import { useAsyncAction } from '../../hooks/useAsyncAction'

function showSubmissionError<Values extends FieldValues>(
    form: UseFormReturn<Values>,
    error: unknown,
): void {
    const fieldErrors = Object.entries(getFieldErrors(error)).filter(
        ([name]) => get(form.getValues(), name) !== undefined,
    )
    for (const [name, message] of fieldErrors) {
        form.setError(name as FieldPath<Values>, { message })
    }
    if (fieldErrors.length === 0) {
        form.setError('root', { message: getErrorMessage(error) })
    }
}

/** Validates and submits once at a time. If `onSubmit` rejects, the values stay and the error is shown. */
export function useFormSubmission<Values extends FieldValues>(
    form: UseFormReturn<Values>,
    onSubmit: (values: Values) => Promise<unknown>,
) {
    const { t } = useTranslation()
    const { errors } = useFormState({ control: form.control })
    const { run, isRunning } = useAsyncAction(() =>
        form.handleSubmit((values) =>
            onSubmit(values).catch((error: unknown) =>
                showSubmissionError(form, error),
            ),
        )(),
    )
    const fieldErrorSummary =
        Object.keys(errors).length > 0
            ? t('common.form.checkFields')
            : undefined

    return {
        submit: () => run(),
        isSubmitting: isRunning,
        errorMessage: errors.root?.message ?? fieldErrorSummary,
    }
}

export type FormSubmission = ReturnType<typeof useFormSubmission>
