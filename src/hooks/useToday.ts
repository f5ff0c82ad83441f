import { toLocalDate } from '../utils/dates'
import { useCompany } from './useCompany'
import { useNow } from './useNow'

/** Returns the current date in the company's time zone. */
export function useToday(): string {
    return toLocalDate(useNow(), useCompany().timezone)
}
