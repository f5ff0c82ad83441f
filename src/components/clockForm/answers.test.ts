import { describe, expect, it } from '@jest/globals'

import type { FormField } from '../../api/generated'
import {
    buildAnswersSchema,
    buildFormResult,
    type ClockFormValues,
} from './answers'

type Answer = ClockFormValues['answers'][number]

function buildFields(type: FormField['type'], required = true): FormField[] {
    return [{ key: 'answer', label: 'Question', type, required, choices: [] }]
}

function getValidationMessage(fields: FormField[], answer: Answer) {
    return buildAnswersSchema(fields).safeParse({ answers: [answer] }).error
        ?.issues[0]?.message
}

describe('buildAnswersSchema', () => {
    it.each<[FormField['type'], Answer]>([
        ['number', '0'],
        ['number', '-3,5'],
        ['yes_no', false],
    ])('accepts the required %s answer %p', (type, answer) => {
        expect(getValidationMessage(buildFields(type), answer)).toBeUndefined()
    })

    it.each<[FormField['type'], Answer]>([
        ['text', '  '],
        ['number', ''],
        ['yes_no', null],
        ['choice', null],
        ['photo', null],
    ])('refuses the required %s answer %p', (type, answer) => {
        expect(getValidationMessage(buildFields(type), answer)).toBe(
            'This is required.',
        )
    })

    it.each(['twelve', '1,000.5', '1e3', '-'])(
        'refuses %p as an optional number',
        (answer) => {
            expect(
                getValidationMessage(buildFields('number', false), answer),
            ).toBe('Enter a number, like 12 or 3.5.')
        },
    )
})

describe('buildFormResult', () => {
    it.each<[FormField['type'], Answer, unknown]>([
        ['number', '36,6', 36.6],
        ['number', '0', 0],
        ['text', ' 007 ', '007'],
        ['yes_no', false, false],
    ])('converts the %s answer %p to %p', (type, answer, expected) => {
        const result = buildFormResult(buildFields(type), { answers: [answer] })

        expect(result.form_answers).toEqual({ answer: expected })
    })

    it('omits a blank number instead of sending 0', () => {
        expect(
            buildFormResult(buildFields('number', false), { answers: [''] })
                .form_answers,
        ).toEqual({})
    })

    it('names a photo by id and lists its file', () => {
        const photo = {
            id: 'photo-1',
            path: 'photos/1.jpg',
            mimeType: 'image/jpeg',
        }

        expect(
            buildFormResult(buildFields('photo'), { answers: [photo] }),
        ).toEqual({ form_answers: { answer: 'photo-1' }, files: [photo] })
    })
})
