import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import type { EntryEvidence, TimeEntry } from '../../api/generated'
import { IconText } from '../../components/IconText'
import { Fill, Row, WrappingRow } from '../../components/layout'
import { Notice } from '../../components/Notice'
import { StatusChip } from '../../components/StatusChip'
import { NumericText, SecondaryText } from '../../components/typography'
import { useFormatters } from '../../hooks/useFormatters'
import { useNow } from '../../hooks/useNow'
import { calculatePaidMinutes } from '../../store/mergedTimeEntries'
import { joinDetails } from '../../utils/details'
import { formatDuration } from '../../utils/duration'
import { EntryStatusChip } from './EntryStatusChip'
import { FlagChips } from './FlagChips'
import { useEntryTimesFormatter } from './useEntryTimesFormatter'

interface EntryOverviewProps {
    readonly entry: TimeEntry
    /** Missing while the entry is shown from the offline cache. */
    readonly evidence?: EntryEvidence
}

/** The times that the phone recorded, where an edit has replaced them. */
function ClockedTimes({ entry, evidence }: Required<EntryOverviewProps>) {
    const { t } = useTranslation()
    const { formatTime, formatTimeRange } = useFormatters()
    const findTime = (eventId: string | null) =>
        evidence.clock_events.find(({ id }) => id === eventId)?.at
    const inTime = findTime(entry.in_event_id)
    const outTime = findTime(entry.out_event_id)

    if (
        !inTime ||
        (inTime === entry.start && (outTime ?? entry.end) === entry.end)
    ) {
        return null
    }
    const times = outTime
        ? formatTimeRange(inTime, outTime)
        : formatTime(inTime)
    return (
        <IconText
            icon="cellphone"
            text={t('timeEntries.entry.clockedTimes', { times })}
        />
    )
}

function PunctualityChips({
    late_minutes,
    early_leave_minutes,
}: Readonly<EntryEvidence>) {
    const { t } = useTranslation()
    const { formatMinutes } = useFormatters()

    return (
        <>
            {late_minutes > 0 && (
                <StatusChip
                    tone="warning"
                    icon="clock-alert-outline"
                    label={t('timeEntries.entry.late', {
                        duration: formatMinutes(late_minutes),
                    })}
                />
            )}
            {early_leave_minutes > 0 && (
                <StatusChip
                    tone="tertiary"
                    icon="exit-run"
                    label={t('timeEntries.entry.leftEarly', {
                        duration: formatMinutes(early_leave_minutes),
                    })}
                />
            )}
        </>
    )
}

export function EntryOverview({ entry, evidence }: EntryOverviewProps) {
    const { t } = useTranslation()
    const { formatDate, formatMinutes } = useFormatters()
    const formatEntryTimes = useEntryTimesFormatter()
    const now = useNow()
    const paidHours = formatDuration(
        entry.end === null
            ? calculatePaidMinutes(entry, now)
            : entry.paid_minutes,
    )

    return (
        <>
            <Row>
                <Fill>
                    <Text variant="bodyLarge">
                        {joinDetails(
                            formatDate(entry.work_date),
                            entry.site_name,
                        )}
                    </Text>
                    <SecondaryText variant="bodyMedium">
                        {joinDetails(
                            formatEntryTimes(entry),
                            entry.break_minutes > 0 &&
                                t('timeEntries.entry.break', {
                                    duration: formatMinutes(
                                        entry.break_minutes,
                                    ),
                                }),
                        )}
                    </SecondaryText>
                    {evidence && (
                        <ClockedTimes entry={entry} evidence={evidence} />
                    )}
                </Fill>
                <NumericText
                    variant="headlineSmall"
                    aria-label={t('timeEntries.entry.paidHours', {
                        hours: paidHours,
                    })}
                >
                    {paidHours}
                </NumericText>
            </Row>
            <WrappingRow>
                <EntryStatusChip status={entry.status} />
                {evidence && <PunctualityChips {...evidence} />}
                <FlagChips flag_details={entry.flag_details} />
            </WrappingRow>
            {entry.status === 'rejected' && (
                <Notice
                    tone="error"
                    icon="comment-alert-outline"
                    message={
                        entry.review_comment ||
                        t('timeEntries.entry.conflictRejection')
                    }
                />
            )}
            {entry.edit_reason ? (
                <Notice
                    tone="secondary"
                    icon="pencil-outline"
                    message={t('timeEntries.entry.editReason', {
                        reason: entry.edit_reason,
                    })}
                />
            ) : null}
        </>
    )
}
