import { useEffect, useRef, useState } from 'react'
import type { DefaultValues, FieldValues } from 'react-hook-form'
import type { z } from 'zod'

import { useDraft } from '../../hooks/useDraft'
import { useValidatedForm } from './useValidatedForm'

/** A validated form whose values are stored on each change and restored after a restart. */
export function useDraftForm<Values extends FieldValues>(
    formName: string,
    schema: z.ZodType<Values, Values>,
    emptyValues: NoInfer<Values>,
) {
    const { initialDraft, saveDraft, clearDraft } = useDraft<Values>(formName)
    const form = useValidatedForm(schema, {
        ...emptyValues,
        ...initialDraft,
    } as DefaultValues<Values>)
    const [isRestored, setIsRestored] = useState(initialDraft !== undefined)
    const isClosedRef = useRef(false)

    useEffect(
        () =>
            form.subscribe({
                formState: { values: true },
                callback: ({ values, name }) => {
                    // A submission or a reset has no field name, and must not store the draft again.
                    if (name !== undefined && !isClosedRef.current) {
                        saveDraft(values)
                    }
                },
            }),
        [form, saveDraft],
    )

    const discardDraft = () => {
        form.reset(emptyValues)
        clearDraft()
        setIsRestored(false)
    }

    // A draft stored after its submission would give the next record an id that is already used.
    const closeDraft = () => {
        isClosedRef.current = true
        clearDraft()
    }

    return { form, isRestored, closeDraft, discardDraft }
}
