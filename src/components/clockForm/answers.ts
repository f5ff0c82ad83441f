import { z } from 'zod'

import type { FormField } from '../../api/generated'
import { i18n } from '../../i18n/i18n'
import type { StoredPhoto } from '../../services/photos'

export const MAX_TEXT_LENGTH = 2000
// A double holds 15 decimal digits exactly.
export const MAX_NUMBER_LENGTH = 15
const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/

type Answer = string | boolean | StoredPhoto | null

/** `answers` has one element for each field, in the form's order. */
export interface ClockFormValues {
    answers: Answer[]
}

export interface ClockFormResult {
    readonly form_answers: Record<string, string | number | boolean>
    readonly files: StoredPhoto[]
}

/** 0 and false are answers; only null and blank text are not. */
function isAnswered(answer: Answer): answer is NonNullable<Answer> {
    return typeof answer === 'string' ? answer.trim() !== '' : answer !== null
}

function findAnswerError(field: FormField, answer: Answer): string | null {
    if (!isAnswered(answer)) {
        return field.required ? i18n.t('common.form.required') : null
    }
    const isDecimal =
        typeof answer === 'string' && DECIMAL_PATTERN.test(answer.trim())
    return field.type === 'number' && !isDecimal
        ? i18n.t('forms.invalidNumber')
        : null
}

export function buildDefaultValues(
    fields: readonly FormField[],
): ClockFormValues {
    return {
        answers: fields.map(({ type }) =>
            type === 'text' || type === 'number' ? '' : null,
        ),
    }
}

export function buildAnswersSchema(fields: readonly FormField[]) {
    return z
        .object({ answers: z.array(z.custom<Answer>()) })
        .superRefine(({ answers }, context) => {
            for (const [index, field] of fields.entries()) {
                const message = findAnswerError(field, answers[index] ?? null)
                if (message) {
                    context.addIssue({
                        code: 'custom',
                        path: ['answers', index],
                        message,
                    })
                }
            }
        })
}

/** Converts validated `values` to a clock event's `form_answers` and the photos that they name. */
export function buildFormResult(
    fields: readonly FormField[],
    values: ClockFormValues,
): ClockFormResult {
    const result: ClockFormResult = { form_answers: {}, files: [] }
    for (const [index, { key, type }] of fields.entries()) {
        const answer = values.answers[index] ?? null
        if (!isAnswered(answer)) {
            continue
        }
        if (typeof answer === 'object') {
            result.form_answers[key] = answer.id
            result.files.push(answer)
        } else if (typeof answer === 'boolean') {
            result.form_answers[key] = answer
        } else {
            result.form_answers[key] =
                type === 'number'
                    ? Number(answer.replace(',', '.'))
                    : answer.trim()
        }
    }
    return result
}
