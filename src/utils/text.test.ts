import { expect, it } from '@jest/globals'

import { getInitials, matchesSearch } from './text'

it.each([
    ['Dan Okafor', 'DO'],
    ['  maría de la cruz ', 'MC'],
    ['Cher', 'C'],
])('abbreviates "%s" to %s', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials)
})

it('matches a search without its accents or case', () => {
    expect(matchesSearch('José Núñez', ' nunez')).toBe(true)
})

it('does not match other text', () => {
    expect(matchesSearch('José Núñez', 'dan')).toBe(false)
})
