import { expect, it, jest } from '@jest/globals'
import { registerTaskAsync } from 'expo-background-task'
import { AppState } from 'react-native'

import { asMock, getLastArgument } from '../../test/mocks'
import { nativeLifecycle } from './lifecycle'

jest.mock('expo-background-task', () => ({
    registerTaskAsync: jest.fn(() => Promise.resolve()),
}))
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))

it('registers the wake-up task with an interval in minutes', () => {
    nativeLifecycle.setWakeUpHandler(() => Promise.resolve())

    expect(registerTaskAsync).toHaveBeenCalledWith('wake-up', {
        minimumInterval: 15,
    })
})

it('does not report the inactive state of iOS as the background', () => {
    const listener = jest.fn()
    nativeLifecycle.addForegroundListener(listener)
    const emitState = asMock(
        getLastArgument(jest.mocked(AppState.addEventListener), 1),
    )

    emitState('inactive')
    emitState('active')
    emitState('background')

    expect(listener.mock.calls).toEqual([[true], [false]])
})
