import { beforeEach, describe, expect, it, jest } from '@jest/globals'

import {
    buildOpenTimeEntry,
    buildTimeEntry,
} from '../../test/builders/timeEntries'
import {
    buildEntrySchema,
    type EntryFormValues,
    toEditRequest,
    toFormValues,
} from './entryFormValues'

const TIME_ZONE = 'Europe/London'
const ENTRY = buildTimeEntry({
    start: '2026-12-07T09:00:40Z',
    end: '2026-12-07T17:00:39Z',
    break_minutes: 30,
})
const REQUIRED_FIELDS = {
    edit_reason: 'Agreed',
    expected_updated_at: ENTRY.updated_at,
}

function buildValues(changes: Partial<EntryFormValues>, entry = ENTRY) {
    return {
        ...toFormValues(entry, TIME_ZONE),
        edit_reason: 'Agreed',
        ...changes,
    }
}

function buildRequest(changes: Partial<EntryFormValues>, entry = ENTRY) {
    return toEditRequest(buildValues(changes, entry), entry, TIME_ZONE)
}

function listInvalidFields(changes: Partial<EntryFormValues>, entry = ENTRY) {
    const { error } = buildEntrySchema(entry, TIME_ZONE).safeParse(
        buildValues(changes, entry),
    )
    return error?.issues.map(({ path }) => path[0]) ?? []
}

describe('toEditRequest', () => {
    it('holds only the field that changed', () => {
        expect(buildRequest({ end: '18:00' })).toEqual({
            ...REQUIRED_FIELDS,
            end: '2026-12-07T18:00:00.000Z',
        })
    })

    it.each(['2026-10-25T00:30:00Z', '2026-10-25T01:30:00Z'])(
        'leaves %s alone in the hour that daylight saving repeats',
        (start) => {
            const entry = buildTimeEntry({ start, end: '2026-10-25T06:00:00Z' })

            expect(buildRequest({ break_minutes: '15' }, entry)).toEqual({
                ...REQUIRED_FIELDS,
                break_minutes: 15,
            })
        },
    )

    it('sends a cleared break as 0', () => {
        expect(buildRequest({ break_minutes: '' }).break_minutes).toBe(0)
    })

    it('leaves the recorded breaks to the server when it closes an entry', () => {
        expect(
            buildRequest({ end: '17:00' }, buildOpenTimeEntry()).break_minutes,
        ).toBeUndefined()
    })
})

describe('buildEntrySchema', () => {
    beforeEach(() => {
        jest.useFakeTimers({ now: Date.parse('2026-12-07T20:00:00Z') })
    })

    it.each<[string, Partial<EntryFormValues>, string]>([
        ['a blank reason', { edit_reason: '  ' }, 'edit_reason'],
        ['a missing end', { end: '' }, 'end'],
        [
            'an end that equals the start',
            { start: '10:00', end: '10:00' },
            'end',
        ],
        ['an end in the future', { end: '20:01' }, 'end'],
        [
            'a break longer than the entry',
            { break_minutes: '480' },
            'break_minutes',
        ],
        ['a fractional break', { break_minutes: '7.5' }, 'break_minutes'],
    ])('refuses %s', (_description, changes, expectedField) => {
        expect(listInvalidFields(changes)).toEqual([expectedField])
    })

    it('lets an open entry stay open', () => {
        expect(
            listInvalidFields({ start: '08:00' }, buildOpenTimeEntry()),
        ).toEqual([])
    })
})
