import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import type { EntryValues, TimeEntryRevision } from '../../api/generated'
import { IconAvatar } from '../../components/IconAvatar'
import { IconText } from '../../components/IconText'
import { ListRow } from '../../components/ListRow'
import type { StatusAppearance } from '../../components/StatusChip'
import { useCompany } from '../../hooks/useCompany'
import { useFormatters } from '../../hooks/useFormatters'
import { toLocalDate } from '../../utils/dates'
import { joinDetails } from '../../utils/details'
import { formatDuration } from '../../utils/duration'

const FIELD_NAMES: readonly (keyof EntryValues)[] = [
    'start',
    'end',
    'break_minutes',
    'paid_minutes',
    'site_name',
    'job_name',
    'task_name',
    'status',
]

const APPEARANCES: Record<TimeEntryRevision['action'], StatusAppearance> = {
    added: { tone: 'warning', icon: 'plus' },
    clocked_out: { tone: 'secondary', icon: 'logout' },
    closed: { tone: 'warning', icon: 'timer-off-outline' },
    edited: { tone: 'warning', icon: 'pencil-outline' },
    approved: { tone: 'success', icon: 'lock-check-outline' },
    rejected: { tone: 'error', icon: 'close-circle-outline' },
    reopened: { tone: 'secondary', icon: 'lock-open-outline' },
}

interface RevisionRowProps {
    readonly revision: TimeEntryRevision
}

export function RevisionRow({ revision }: RevisionRowProps) {
    const { t } = useTranslation()
    const { timezone } = useCompany()
    const { formatTime, formatDateTime } = useFormatters()
    const { action, author_name, created_at, reason, old_values, new_values } =
        revision

    const instants = [
        old_values?.start,
        old_values?.end,
        new_values.start,
        new_values.end,
    ]
    const dates = new Set(
        instants.flatMap((instant) =>
            instant ? toLocalDate(instant, timezone) : [],
        ),
    )
    const formatInstant = dates.size > 1 ? formatDateTime : formatTime

    const formatValue = (values: EntryValues, name: keyof EntryValues) => {
        const texts = {
            ...values,
            start: formatInstant(values.start),
            end: values.end && formatInstant(values.end),
            break_minutes: formatDuration(values.break_minutes),
            paid_minutes: formatDuration(values.paid_minutes),
            status: t(`timeEntries.status.${values.status}`),
        }
        return texts[name] ?? t('timeEntries.history.none')
    }

    const describeChange = (name: keyof EntryValues) => {
        const field = t(`timeEntries.history.fields.${name}`)
        const newValue = formatValue(new_values, name)
        return old_values && old_values[name] !== null
            ? t('timeEntries.history.change', {
                  field,
                  oldValue: formatValue(old_values, name),
                  newValue,
              })
            : t('timeEntries.history.initialValue', { field, newValue })
    }

    return (
        <ListRow
            title={t(`timeEntries.history.actions.${action}`)}
            description={joinDetails(author_name, formatDateTime(created_at))}
            leading={<IconAvatar {...APPEARANCES[action]} />}
        >
            {FIELD_NAMES.filter(
                (name) => new_values[name] !== (old_values?.[name] ?? null),
            ).map((name) => (
                <Text key={name} variant="bodyMedium">
                    {describeChange(name)}
                </Text>
            ))}
            {reason ? (
                <IconText icon="comment-text-outline" text={reason} />
            ) : null}
        </ListRow>
    )
}
