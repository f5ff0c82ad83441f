import { expect, it, jest } from '@jest/globals'

import { createNativeQuickActions } from './quickActions'

jest.mock('expo-quick-actions', () => ({
    initial: { params: { deep_link: '/clock' } },
    addListener: jest.fn(),
}))

it('reports the action that launched the app only once', () => {
    const quickActions = createNativeQuickActions()
    const listener = jest.fn()

    quickActions.addListener(listener)
    quickActions.addListener(listener)

    expect(listener.mock.calls).toEqual([['/clock']])
})
