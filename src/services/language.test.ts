import { afterEach, expect, it } from '@jest/globals'
import { waitFor } from '@testing-library/react-native'

import { i18n } from '../i18n/i18n'
import { addCleanup } from '../test/cleanup'
import { createTestStore } from '../test/createTestStore'
import { chooseLanguage, matchLanguage, startLanguageSync } from './language'
import { hydrateStore } from './session/hydrateStore'

afterEach(() => i18n.changeLanguage('en'))

it.each([
    [['es-MX', 'en-US'], 'es'],
    [['fr-FR', 'es'], 'es'],
    [['fr-FR'], 'en'],
])('matches the phone languages %j to %s', (languageTags, expectedLanguage) => {
    expect(matchLanguage(languageTags)).toBe(expectedLanguage)
})

it("starts in the phone's language before sign-in", async () => {
    const { store, device } = createTestStore({ user: null })
    device.system.getLocaleSettings.mockReturnValue({
        languageTags: ['es-ES'],
        uses24HourClock: true,
    })

    await store.dispatch(hydrateStore())

    expect(i18n.language).toBe('es')
})

it('sends a chosen language to the server', async () => {
    const { store, api } = createTestStore()

    await store.dispatch(chooseLanguage('es'))

    expect(api.getRequests('PATCH /me')).toMatchObject([
        { body: { language: 'es' } },
    ])
})

it('sends nothing when the profile already has the language', async () => {
    const { store, api } = createTestStore()

    await store.dispatch(chooseLanguage('en'))

    expect(api.getRequests('PATCH /me')).toEqual([])
})

it('sends a language chosen offline after reconnecting', async () => {
    const { store, device, api } = createTestStore()
    addCleanup(startLanguageSync({ store, device }))
    api.isOffline = true
    device.connectivity.setOnline(false)
    await store.dispatch(chooseLanguage('es'))

    api.isOffline = false
    device.connectivity.setOnline(true)

    await waitFor(() => expect(api.getRequests('PATCH /me')).toHaveLength(1))
})
