import type { TimeEntry } from '../../api/generated'

export function sumPaidMinutes(
    records: readonly Pick<TimeEntry, 'paid_minutes'>[],
): number {
    return records.reduce((sum, { paid_minutes }) => sum + paid_minutes, 0)
}
