import { toLocalDate } from '../utils/dates'
import { useCompany } from './useCompany'
import { useFormatters } from './useFormatters'

const NO_BREAK_SPACE = '\u00a0'

/** Returns a formatter that adds the date to an instant outside `displayedDate`, and keeps "7:05 AM" on one line. */
export function useEventTimeFormatter(
    displayedDate: string,
): (instant: string) => string {
    const { timezone } = useCompany()
    const { formatDate, formatTime } = useFormatters()

    return (instant) => {
        const date = toLocalDate(instant, timezone)
        const time = formatTime(instant).replaceAll(' ', NO_BREAK_SPACE)
        return date === displayedDate ? time : `${formatDate(date)}, ${time}`
    }
}
