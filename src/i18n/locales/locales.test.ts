import { expect, it } from '@jest/globals'

import { en } from './en'
import { es } from './es'

function listPlaceholders(translations: object, prefix = ''): string[] {
    return Object.entries(translations).flatMap(
        ([key, value]: [string, string | object]) =>
            typeof value === 'string'
                ? [...new Set(value.match(/{{\w+/g))].map(
                      (placeholder) => `${prefix}${key} ${placeholder}`,
                  )
                : listPlaceholders(value, `${prefix}${key}.`),
    )
}

it('uses the same placeholders in Spanish as in English', () => {
    expect(new Set(listPlaceholders(es))).toEqual(new Set(listPlaceholders(en)))
})
