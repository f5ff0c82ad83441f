import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { EntryActivityEvent, TimeEntryDetail } from '../../api/generated'
import { ListCard } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { ListRow } from '../../components/ListRow'
import { useFormatters } from '../../hooks/useFormatters'
import { MIN_TOUCH_SIZE } from '../../theme/theme'
import type { Tone } from '../../theme/tones'
import { joinDetails } from '../../utils/details'
import { ClockEventRow } from './ClockEventRow'
import { useEntryTimesFormatter } from './useEntryTimesFormatter'

interface EntryTimelineProps {
    readonly entry: TimeEntryDetail
}

interface TimelineRowProps {
    readonly icon: string
    readonly tone?: Tone
    readonly title: string
    readonly description: string
}

/** Leaves out the events that only resume the same job and task after a break. */
function listTaskSwitches(entry: TimeEntryDetail): EntryActivityEvent[] {
    return entry.activity_events
        .filter(({ job_id }) => job_id !== null)
        .filter((event, index, events) => {
            const previous = events[index - 1] ?? entry
            return (
                event.job_id !== previous.job_id ||
                event.task_id !== previous.task_id
            )
        })
}

function TimelineRow({ icon, tone, ...rowProps }: TimelineRowProps) {
    return (
        <ListRow
            {...rowProps}
            leading={
                <IconCell>
                    <Icon source={icon} tone={tone} />
                </IconCell>
            }
        />
    )
}

export function EntryTimeline({ entry }: EntryTimelineProps) {
    const { t } = useTranslation()
    const { formatTime, formatDistance } = useFormatters()
    const formatTimes = useEntryTimesFormatter()
    const { clock_events, breaks, off_site_periods } = entry.evidence

    const items = [
        ...clock_events.map((event) => ({
            key: event.id,
            at: event.at,
            row: <ClockEventRow event={event} shownDate={entry.work_date} />,
        })),
        ...off_site_periods.map((period) => ({
            key: `off-site/${period.start}`,
            at: period.start,
            row: (
                <TimelineRow
                    icon="map-marker-off-outline"
                    tone="error"
                    title={t('timeEntries.timeline.offSite', {
                        times: formatTimes(period),
                    })}
                    description={t('timeEntries.timeline.maxDistance', {
                        distance: formatDistance(period.max_distance_m),
                    })}
                />
            ),
        })),
        ...breaks.map((period) => ({
            key: `break/${period.start}`,
            at: period.start,
            row: (
                <TimelineRow
                    icon="coffee-outline"
                    title={t('timeEntries.timeline.break', {
                        times: formatTimes(period),
                    })}
                    description={t('timeEntries.timeline.unpaid')}
                />
            ),
        })),
        ...listTaskSwitches(entry).map(({ id, at, job_name, task_name }) => ({
            key: id,
            at,
            row: (
                <TimelineRow
                    icon="swap-horizontal"
                    title={t('timeEntries.timeline.switchedTask', {
                        time: formatTime(at),
                    })}
                    description={joinDetails(job_name, task_name)}
                />
            ),
        })),
    ]
    items.sort((first, second) => Date.parse(first.at) - Date.parse(second.at))

    return (
        <ListCard>
            {items.map(({ key, row }) => (
                <Fragment key={key}>{row}</Fragment>
            ))}
        </ListCard>
    )
}

// As wide as a clock photo, so that the titles line up.
const IconCell = styled.View`
    align-items: center;
    width: ${MIN_TOUCH_SIZE}px;
`
