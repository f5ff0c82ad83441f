import { expect, it } from '@jest/globals'

import { formatDuration } from './duration'

it.each([
    [0, '0:00'],
    [485, '8:05'],
    [2182, '36:22'],
])('formats %i minutes as %s', (minutes, expectedText) => {
    expect(formatDuration(minutes)).toBe(expectedText)
})
