import { zodResolver } from '@hookform/resolvers/zod'
import {
    useForm,
    type DefaultValues,
    type FieldValues,
    type UseFormReturn,
} from 'react-hook-form'
import type { z } from 'zod'

import { i18n } from '../../i18n/i18n'

function describeMinimum(origin: string, limit: number): string {
    if (origin === 'array') {
        return i18n.t('common.form.chooseOne')
    }
    if (origin === 'string') {
        return limit > 1
            ? i18n.t('common.form.tooShort', { limit })
            : i18n.t('common.form.required')
    }
    return i18n.t('common.form.tooSmall', { limit })
}

function describeMaximum(origin: string, limit: number): string {
    if (origin === 'array') {
        return i18n.t('common.form.tooMany', { limit })
    }
    return i18n.t(
        origin === 'string' ? 'common.form.tooLong' : 'common.form.tooLarge',
        { limit },
    )
}

function describeIssue(issue: z.core.$ZodRawIssue): string {
    if (
        issue.input === undefined ||
        issue.input === null ||
        issue.input === ''
    ) {
        return i18n.t('common.form.required')
    }
    if (issue.code === 'too_small') {
        return describeMinimum(issue.origin, Number(issue.minimum))
    }
    if (issue.code === 'too_big') {
        return describeMaximum(issue.origin, Number(issue.maximum))
    }
    const isEmail = issue.code === 'invalid_format' && issue.format === 'email'
    return i18n.t(isEmail ? 'common.form.invalidEmail' : 'common.form.invalid')
}

/** A form validated by `schema`. A rule without its own message gets a translated default. */
export function useValidatedForm<Values extends FieldValues>(
    schema: z.ZodType<Values, Values>,
    defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values> {
    return useForm<Values>({
        defaultValues,
        resolver: zodResolver(schema, { error: describeIssue }),
    })
}
