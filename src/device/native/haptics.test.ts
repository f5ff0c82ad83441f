import { expect, it, jest } from '@jest/globals'
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'

import { nativeHaptics } from './haptics'

jest.mock('expo-haptics')

it("plays the system's success pattern", () => {
    jest.mocked(notificationAsync).mockResolvedValue()

    nativeHaptics.play('success')

    expect(notificationAsync).toHaveBeenCalledWith(
        NotificationFeedbackType.Success,
    )
})
