import { useTranslation } from 'react-i18next'

import type { TimeEntry } from '../../api/generated'
import { useFormatters } from '../../hooks/useFormatters'

/** Returns a formatter for "7:00 AM – 3:30 PM", or "7:00 AM – now" while the entry is open. */
export function useEntryTimesFormatter() {
    const { t } = useTranslation()
    const { formatTime, formatTimeRange } = useFormatters()

    return ({ start, end }: Pick<TimeEntry, 'start' | 'end'>) =>
        end === null
            ? t('timeEntries.untilNow', { start: formatTime(start) })
            : formatTimeRange(start, end)
}
