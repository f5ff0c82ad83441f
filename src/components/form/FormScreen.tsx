import { usePreventRemove } from 'expo-router'
import { useState, type ReactNode } from 'react'
import {
    useFormState,
    type FieldValues,
    type UseFormReturn,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { goBack } from '../navigation/goBack'
import { Screen } from '../Screen'
import { ScrollContent } from '../ScrollContent'
import { SubmitButton } from './SubmitButton'
import {
    useDiscardConfirmation,
    type DiscardTexts,
} from './useDiscardConfirmation'
import { useFormSubmission } from './useFormSubmission'

interface FormScreenProps<Values extends FieldValues, Result> {
    readonly title: string
    readonly form: UseFormReturn<Values>
    readonly submitLabel?: string
    readonly actions?: ReactNode
    /** Set when the values are stored as a draft, so that leaving loses nothing. */
    readonly hasDraft?: boolean
    /** Set when leaving loses more than the values. This dialog then opens even if no field changed. */
    readonly leaveWarning?: DiscardTexts
    readonly children: ReactNode
    /** A rejection is shown at its field, or above the submit button. */
    readonly onSubmit: (values: Values) => Promise<Result>
    /** Navigates away after a successful submission; the default goes back. */
    readonly onSuccess?: (result: Result) => void
}

export function FormScreen<Values extends FieldValues, Result>({
    title,
    form,
    submitLabel,
    actions,
    hasDraft = false,
    leaveWarning,
    children,
    onSubmit,
    onSuccess = goBack,
}: FormScreenProps<Values, Result>) {
    const { t } = useTranslation()
    const requestConfirmation = useDiscardConfirmation(leaveWarning)
    const { isDirty } = useFormState({ control: form.control })
    const [isLeaving, setIsLeaving] = useState(false)

    const confirmDiscard = async (continueNavigation: () => void) => {
        const isConfirmed = await requestConfirmation()
        if (isConfirmed) {
            setIsLeaving(true)
            continueNavigation()
        }
    }

    const hasUnsavedData = leaveWarning !== undefined || (isDirty && !hasDraft)
    const disablePrevention = usePreventRemove(
        hasUnsavedData && !isLeaving,
        ({ repeat }) => void confirmDiscard(repeat),
    )

    const submission = useFormSubmission(form, async (values) => {
        if (isLeaving) {
            return
        }
        const result = await onSubmit(values)
        setIsLeaving(true)
        disablePrevention()
        onSuccess(result)
    })

    return (
        <Screen
            title={title}
            actions={actions}
            footer={
                <SubmitButton
                    label={submitLabel ?? t('common.save')}
                    submission={submission}
                />
            }
        >
            <ScrollContent>{children}</ScrollContent>
        </Screen>
    )
}
