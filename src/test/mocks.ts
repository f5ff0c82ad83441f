import type { jest } from '@jest/globals'

/** Types a mocked function loosely, so that a test supplies only the fields that it is about. */
export function asMock(mockedFunction: unknown) {
    return mockedFunction as jest.Mock<(...parameters: unknown[]) => unknown>
}

/** Returns an argument of the last call; for a mocked component, index 0 holds its props. */
export function getLastArgument(mockedFunction: unknown, index = 0): unknown {
    return asMock(mockedFunction).mock.lastCall?.[index]
}
