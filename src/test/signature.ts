import { screen, userEvent } from '@testing-library/react-native'

export async function drawAndConfirmSignature(): Promise<void> {
    await userEvent.press(screen.getByLabelText('Signature pad'))
    await userEvent.press(screen.getByText('Confirm'))
}
