import type { FormField } from '../../api/generated'
import { useValidatedForm } from '../form/useValidatedForm'
import {
    buildAnswersSchema,
    buildDefaultValues,
    type ClockFormValues,
} from './answers'

/** Answers are held by index, so `fields` must not change while the caller is mounted. */
export function useClockForm(fields: readonly FormField[]) {
    return useValidatedForm<ClockFormValues>(
        buildAnswersSchema(fields),
        buildDefaultValues(fields),
    )
}
