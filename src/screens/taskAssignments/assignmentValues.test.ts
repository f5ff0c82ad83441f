import { expect, it } from '@jest/globals'

import { buildAssignment } from '../../test/builders/tasks'
import {
    assignmentSchema,
    parseChecklistLines,
    toAssignmentRequest,
    toAssignmentValues,
    type AssignmentValues,
} from './assignmentValues'

const validValues = toAssignmentValues(buildAssignment())

it.each([
    ['Gates\r\n\r\n  Alarm  \n', ['Gates', 'Alarm']],
    [
        '- Gates\n• Alarm\n3. Lights\n- [ ] Doors',
        ['Gates', 'Alarm', 'Lights', 'Doors'],
    ],
    [
        '2.5 t hoist\n-18 °C freezer\n3 keys',
        ['2.5 t hoist', '-18 °C freezer', '3 keys'],
    ],
])('parses %j as %j', (text, expectedTexts) => {
    expect(parseChecklistLines(text).map((item) => item.text)).toEqual(
        expectedTexts,
    )
})

it.each<[string, Partial<AssignmentValues>]>([
    ['title', { title: '  ' }],
    ['assignee_ids', { assignee_ids: [] }],
    ['site_id', { audience: 'roster' }],
    ['repeat_weekdays', { frequency: 'repeating', repeat_weekdays: [] }],
    ['end_date', { frequency: 'repeating', end_date: '2026-12-06' }],
    ['newItemText', { checklist: parseChecklistLines('Door\n'.repeat(201)) }],
])('reports an invalid %s', (fieldName, overrides) => {
    const { error } = assignmentSchema.safeParse({
        ...validValues,
        ...overrides,
    })

    expect(error?.issues.map(({ path }) => path)).toEqual([[fieldName]])
})

it('submits an item that was typed but not added', () => {
    const { checklist } = toAssignmentRequest({
        ...validValues,
        newItemText: 'Gates',
    })

    expect(checklist).toEqual([{ text: 'Gates', requires_photo: false }])
})

it('submits no names for whoever is rostered', () => {
    expect(
        toAssignmentRequest({ ...validValues, audience: 'roster' })
            .assignee_ids,
    ).toEqual([])
})

it('submits no repeat for a one-off task', () => {
    const request = toAssignmentRequest({
        ...validValues,
        repeat_weekdays: [0],
        end_date: '2026-12-31',
    })

    expect(request).toMatchObject({ repeat_weekdays: [], end_date: null })
})
