import { toLocalDate } from '../utils/dates'
import { useCompany } from './useCompany'
import { useFormatters } from './useFormatters'

/** Returns a formatter that adds the date to an instant outside `displayedDate`. */
export function useEventTimeFormatter(
    displayedDate: string,
): (instant: string) => string {
    const { timezone } = useCompany()
    const { formatDateTime, formatTime } = useFormatters()

    return (instant) =>
        toLocalDate(instant, timezone) === displayedDate
            ? formatTime(instant)
            : formatDateTime(instant)
}
