import { describe, expect, it } from '@jest/globals'

import { buildShift } from '../test/builders/shifts'
import { findPreselectedShift, isClockOutMissing } from './clockRules'

const MORNING = buildShift({
    id: 'morning',
    start: '2026-12-07T07:00:00Z',
    end: '2026-12-07T11:00:00Z',
})
const AFTERNOON = buildShift({
    id: 'afternoon',
    start: '2026-12-07T11:00:00Z',
    end: '2026-12-07T15:30:00Z',
})

function findShiftIdAt(time: string, entries: { shift_id: string }[] = []) {
    return findPreselectedShift(
        [AFTERNOON, MORNING],
        entries,
        Date.parse(`2026-12-07T${time}Z`),
    )?.id
}

describe('findPreselectedShift', () => {
    it('selects a shift from 2 hours before its start', () => {
        expect([findShiftIdAt('04:59'), findShiftIdAt('05:00')]).toEqual([
            undefined,
            'morning',
        ])
    })

    it('selects nothing once the shift has ended', () => {
        expect(findShiftIdAt('15:30')).toBeUndefined()
    })

    it('selects nothing when two shifts fit', () => {
        expect(findShiftIdAt('10:55')).toBeUndefined()
    })

    it('prefers the shift that has not been worked', () => {
        expect(findShiftIdAt('10:55', [{ shift_id: 'morning' }])).toBe(
            'afternoon',
        )
    })

    it('selects a running shift again after an early clock-out', () => {
        expect(findShiftIdAt('08:00', [{ shift_id: 'morning' }])).toBe(
            'morning',
        )
    })
})

describe('isClockOutMissing', () => {
    it.each([
        ['2026-12-08T01:00:00Z', false],
        ['2026-12-08T01:00:01Z', true],
    ])('at %s after a 09:00 clock-in is %s', (now, expected) => {
        expect(isClockOutMissing('2026-12-07T09:00:00Z', Date.parse(now))).toBe(
            expected,
        )
    })
})
