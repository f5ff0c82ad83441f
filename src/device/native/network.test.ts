import { afterEach, expect, it, jest } from '@jest/globals'
import { AxiosHeaders, getAdapter } from 'axios'

import { createNativeNetwork } from './network'

jest.mock('axios', () => ({
    AxiosHeaders: jest.fn(),
    getAdapter: jest.fn(() => jest.fn()),
}))
jest.mock('./buildSettings', () => ({
    getBuildSettings: () => ({ apiBaseUrl: 'http://127.0.0.1:8000' }),
}))

afterEach(() => {
    Object.assign(globalThis, { __DEV__: true })
})

it('sends requests with XMLHttpRequest', async () => {
    await createNativeNetwork().httpAdapter({ headers: new AxiosHeaders() })

    expect(getAdapter).toHaveBeenCalledWith('xhr')
})

it('refuses a cleartext address in a release build', () => {
    Object.assign(globalThis, { __DEV__: false })

    expect(createNativeNetwork).toThrow(
        'API_BASE_URL must start with https:// in a release build, got "http://127.0.0.1:8000"',
    )
})
