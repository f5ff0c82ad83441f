import { screen, userEvent, waitFor } from '@testing-library/react-native'

import { FakeApi, type FakeRequest } from './fakeApi'

/** Waits for the control to appear, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
    await userEvent.press(await screen.findByRole(role, { name }))
}

/** Waits for the input to appear, then replaces its text. */
export async function fillInput(label: string, text: string) {
    await userEvent.paste(await screen.findByLabelText(label), text)
}

/** Resolves with the latest request to `route`, once there is one. */
export function waitForRequest(
    api: FakeApi,
    route: Parameters<FakeApi['getRequests']>[0],
): Promise<FakeRequest> {
    return waitFor(() => {
        const request = api.getRequests(route).at(-1)
        if (!request) {
            throw new Error(`No request was sent to ${route}`)
        }
        return request
    })
}
