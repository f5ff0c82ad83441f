import { Button } from '../Button'
import { Notice } from '../Notice'
import type { FormSubmission } from './useFormSubmission'

interface SubmitButtonProps {
    readonly label: string
    readonly submission: FormSubmission
}

export function SubmitButton({ label, submission }: SubmitButtonProps) {
    const { submit, isSubmitting, errorMessage } = submission

    return (
        <>
            {errorMessage ? (
                <Notice
                    tone="error"
                    icon="alert-circle-outline"
                    message={errorMessage}
                />
            ) : null}
            <Button mode="contained" loading={isSubmitting} onPress={submit}>
                {label}
            </Button>
        </>
    )
}
