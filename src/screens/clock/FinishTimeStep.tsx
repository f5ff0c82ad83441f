import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { Button } from '../../components/Button'
import { DateField, TimeField } from '../../components/form/DateTimeField'
import { FieldRow } from '../../components/form/FieldRow'
import { SubmitButton } from '../../components/form/SubmitButton'
import { TextField } from '../../components/form/TextField'
import { useFormSubmission } from '../../components/form/useFormSubmission'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { Notice } from '../../components/Notice'
import { Screen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import { useCompany } from '../../hooks/useCompany'
import { useFormatters } from '../../hooks/useFormatters'
import { useToday } from '../../hooks/useToday'
import { i18n } from '../../i18n/i18n'
import type { ClockEventFields } from '../../services/clocking'
import type { ClockState } from '../../store/clockState'
import { toInstant, toLocalDate, toLocalTime } from '../../utils/dates'

const MAX_REASON_LENGTH = 500

/** Empty when the user is finishing now. */
export type FinishTimeFields = Pick<
    ClockEventFields,
    'reported_end' | 'edit_reason'
>

interface FinishTimeStepProps {
    readonly clockState: ClockState
    readonly onContinue: (fields: FinishTimeFields) => void
}

function buildSchema(entryStart: string, timeZone: string) {
    function isDuringEntry({ date, time }: { date: string; time: string }) {
        const end = Date.parse(toInstant(date, time, timeZone))
        return Date.parse(entryStart) < end && end <= Date.now()
    }

    return z
        .object({
            date: z.string(),
            time: z.string().min(1, { abort: true }),
            edit_reason: z.string().trim().min(1).max(MAX_REASON_LENGTH),
        })
        .refine(isDuringEntry, {
            path: ['time'],
            error: () => i18n.t('home.finishTime.outOfRange'),
        })
}

export function FinishTimeStep({
    clockState,
    onContinue,
}: FinishTimeStepProps) {
    const { t } = useTranslation()
    const { timezone } = useCompany()
    const { formatDateTime } = useFormatters()
    const today = useToday()
    const { start, shift, site_name } = clockState

    const form = useValidatedForm(buildSchema(start, timezone), {
        date: toLocalDate(shift?.end ?? start, timezone),
        time: shift ? toLocalTime(shift.end, timezone) : '',
        edit_reason: '',
    })
    const submission = useFormSubmission(
        form,
        ({ date, time, edit_reason }) => {
            onContinue({
                reported_end: toInstant(date, time, timezone),
                edit_reason,
            })
            return Promise.resolve()
        },
    )

    return (
        <Screen
            banner={null}
            title={t('home.finishTime.title')}
            footer={
                <>
                    <SubmitButton
                        label={t('home.finishTime.submit')}
                        submission={submission}
                    />
                    <Button onPress={() => onContinue({})}>
                        {t('home.finishTime.finishingNow')}
                    </Button>
                </>
            }
        >
            <ScrollContent>
                <Notice
                    tone="secondary"
                    icon="clock-alert-outline"
                    message={t('home.finishTime.explanation', {
                        start: formatDateTime(start),
                        site: site_name,
                    })}
                />
                <FieldRow>
                    <DateField
                        control={form.control}
                        name="date"
                        label={t('home.finishTime.date')}
                        minimumDate={toLocalDate(start, timezone)}
                        maximumDate={today}
                    />
                    <TimeField
                        control={form.control}
                        name="time"
                        label={t('home.finishTime.time')}
                    />
                </FieldRow>
                <TextField
                    control={form.control}
                    name="edit_reason"
                    label={t('home.finishTime.reason')}
                    helperText={t('home.finishTime.reasonHint')}
                    multiline
                />
            </ScrollContent>
        </Screen>
    )
}
