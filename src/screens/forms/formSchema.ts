import { randomUUID } from 'expo-crypto'
import { z } from 'zod'

import type { FormField } from '../../api/generated'
import { i18n } from '../../i18n/i18n'

export const MAX_FIELD_COUNT = 50
export const FIELD_TYPES = [
    'text',
    'number',
    'yes_no',
    'choice',
    'photo',
] as const satisfies FormField['type'][]

const labelSchema = z.string().trim().min(1).max(200)
const choicesSchema = z.array(labelSchema).min(2).max(50)

function parseChoices(text: string): string[] {
    return [
        ...new Set(
            text
                .split('\n')
                .map((line) => line.trim())
                .filter(Boolean),
        ),
    ]
}

const questionSchema = z
    .object({
        key: z.string(),
        label: labelSchema,
        type: z.enum(FIELD_TYPES),
        required: z.boolean(),
        /** One option on each line. */
        choices: z.string(),
    })
    .refine(
        ({ type, choices }) =>
            type !== 'choice' ||
            choicesSchema.safeParse(parseChoices(choices)).success,
        {
            path: ['choices'],
            error: () => i18n.t('forms.invalidChoices'),
        },
    )

export const formSchema = z.object({
    name: labelSchema,
    site_ids: z.array(z.string()),
    fields: z.array(questionSchema).min(1).max(MAX_FIELD_COUNT),
})

type QuestionValues = z.infer<typeof questionSchema>
export type FormBuilderValues = z.infer<typeof formSchema>

export function createQuestion(): QuestionValues {
    return {
        key: randomUUID(),
        label: '',
        type: 'text',
        required: false,
        choices: '',
    }
}

export function toQuestionValues(field: FormField): QuestionValues {
    return { ...field, choices: field.choices.join('\n') }
}

export function toFormField(question: QuestionValues): FormField {
    return {
        ...question,
        choices:
            question.type === 'choice' ? parseChoices(question.choices) : [],
    }
}
