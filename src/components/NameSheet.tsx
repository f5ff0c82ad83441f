import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { SubmitButton } from './form/SubmitButton'
import { TextField } from './form/TextField'
import { useFormSubmission } from './form/useFormSubmission'
import { useValidatedForm } from './form/useValidatedForm'
import { Sheet } from './Sheet'

const nameSchema = z.object({ name: z.string().trim().min(1).max(200) })

interface NameSheetProps {
    readonly title: string
    readonly label: string
    readonly initialName?: string
    /** Further actions, below the Save button. */
    readonly children?: ReactNode
    readonly onSave: (name: string) => Promise<unknown>
    readonly onClose: () => void
}

/** A sheet that names or renames a record, and closes once `onSave` resolves. */
export function NameSheet({
    title,
    label,
    initialName = '',
    children,
    onSave,
    onClose,
}: NameSheetProps) {
    const { t } = useTranslation()
    const form = useValidatedForm(nameSchema, { name: initialName })
    const submission = useFormSubmission(form, async ({ name }) => {
        await onSave(name)
        onClose()
    })

    return (
        <Sheet title={title} onClose={onClose}>
            <TextField
                control={form.control}
                name="name"
                label={label}
                returnKeyType="done"
                onSubmitEditing={submission.submit}
            />
            <SubmitButton label={t('common.save')} submission={submission} />
            {children}
        </Sheet>
    )
}
