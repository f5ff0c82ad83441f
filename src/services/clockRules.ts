import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds'

import type { Shift } from '../api/generated'
import type { MergedTimeEntry } from '../store/mergedTimeEntries'

const PRESELECT_BEFORE_START_MS = hoursToMilliseconds(2)
const SELECTABLE_BEFORE_START_MS = hoursToMilliseconds(12)
const MISSING_CLOCK_OUT_MS = hoursToMilliseconds(16)

function listUnfinishedShifts(
    shifts: readonly Shift[],
    now: number,
    startsWithinMs: number,
): Shift[] {
    return shifts
        .filter(
            ({ start, end }) =>
                Date.parse(end) > now &&
                Date.parse(start) - now <= startsWithinMs,
        )
        .sort(
            (first, second) =>
                Date.parse(first.start) - Date.parse(second.start),
        )
}

/** Returns the shifts that the user can pick when clocking in, earliest first. */
export function listSelectableShifts(
    shifts: readonly Shift[],
    now: number,
): Shift[] {
    return listUnfinishedShifts(shifts, now, SELECTABLE_BEFORE_START_MS)
}

/** Returns the shift that Clock In uses without asking, if exactly one fits. */
export function findPreselectedShift(
    shifts: readonly Shift[],
    entries: readonly Pick<MergedTimeEntry, 'shift_id'>[],
    now: number,
): Shift | undefined {
    const dueShifts = listUnfinishedShifts(
        shifts,
        now,
        PRESELECT_BEFORE_START_MS,
    )
    const unworkedShifts = dueShifts.filter(({ id }) =>
        entries.every(({ shift_id }) => shift_id !== id),
    )
    const candidates = unworkedShifts.length > 0 ? unworkedShifts : dueShifts
    return candidates.length === 1 ? candidates[0] : undefined
}

/** Returns the running shift, or else the next to start. */
export function findNextShift(
    shifts: readonly Shift[],
    now: number,
): Shift | undefined {
    return listUnfinishedShifts(shifts, now, Infinity)[0]
}

export function isClockOutMissing(entryStart: string, now: number): boolean {
    return now - Date.parse(entryStart) > MISSING_CLOCK_OUT_MS
}
