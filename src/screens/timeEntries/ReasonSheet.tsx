import { z } from 'zod'

import { SubmitButton } from '../../components/form/SubmitButton'
import { TextField } from '../../components/form/TextField'
import { useFormSubmission } from '../../components/form/useFormSubmission'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { Sheet } from '../../components/Sheet'
import { reasonSchema } from './entryFormValues'

const schema = z.object({ reason: reasonSchema })

interface ReasonSheetProps {
    readonly isOpen: boolean
    /** Also the label of the submit button. */
    readonly title: string
    readonly subtitle: string
    readonly fieldLabel: string
    readonly onSubmit: (reason: string) => Promise<unknown>
    readonly onClose: () => void
}

/** Stays mounted while closed, so that a stray tap on the backdrop loses no text. */
export function ReasonSheet({
    isOpen,
    fieldLabel,
    onSubmit,
    ...sheetProps
}: ReasonSheetProps) {
    const form = useValidatedForm(schema, { reason: '' })
    const submission = useFormSubmission(form, ({ reason }) => onSubmit(reason))

    if (!isOpen) {
        return null
    }
    return (
        <Sheet {...sheetProps}>
            <TextField
                multiline
                control={form.control}
                name="reason"
                label={fieldLabel}
            />
            <SubmitButton label={sheetProps.title} submission={submission} />
        </Sheet>
    )
}
