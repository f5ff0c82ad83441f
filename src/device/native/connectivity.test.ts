import { expect, it, jest } from '@jest/globals'
import NetInfo from '@react-native-community/netinfo'

import { asMock, getLastArgument } from '../../test/mocks'
import { createNativeConnectivity } from './connectivity'

jest.mock('@react-native-community/netinfo', () => ({
    configure: jest.fn(),
    addEventListener: jest.fn(),
}))

it("probes the API's health route", () => {
    createNativeConnectivity('https://api.test')

    expect(NetInfo.configure).toHaveBeenCalledWith({
        reachabilityUrl: 'https://api.test/health',
        reachabilityMethod: 'HEAD',
    })
})

it.each([
    [true, { isConnected: true, isInternetReachable: null }],
    [false, { isConnected: true, isInternetReachable: false }],
    [false, { isConnected: false, isInternetReachable: null }],
])('reports isOnline %s for %j', (expectedIsOnline, state) => {
    const listener = jest.fn()
    createNativeConnectivity('https://api.test').addListener(listener)

    asMock(getLastArgument(NetInfo.addEventListener))(state)

    expect(listener).toHaveBeenCalledWith(expectedIsOnline)
})
