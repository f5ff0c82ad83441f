import type { TaskItem } from '../../api/generated'
import { IconText } from '../../components/IconText'
import { WrappingRow } from '../../components/layout'
import { useFormatters } from '../../hooks/useFormatters'
import { useTaskText } from './useTaskText'

interface TaskFactsProps {
    readonly task: Pick<
        TaskItem,
        'repeat_weekdays' | 'reminder_time' | 'site_name'
    >
}

/** The repeat, reminder time and site of a task item or an assignment. */
export function TaskFacts({
    task: { repeat_weekdays, reminder_time, site_name },
}: TaskFactsProps) {
    const { formatTimeOfDay } = useFormatters()
    const { describeRepeat } = useTaskText()
    const isRepeating = repeat_weekdays.length > 0

    if (!isRepeating && reminder_time === null && site_name === null) {
        return null
    }
    return (
        <WrappingRow>
            {isRepeating && (
                <IconText
                    icon="repeat"
                    text={describeRepeat(repeat_weekdays)}
                />
            )}
            {reminder_time !== null && (
                <IconText
                    icon="bell-outline"
                    text={formatTimeOfDay(reminder_time)}
                />
            )}
            {site_name !== null && (
                <IconText icon="map-marker-outline" text={site_name} />
            )}
        </WrappingRow>
    )
}
