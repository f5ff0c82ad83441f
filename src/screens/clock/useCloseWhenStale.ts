import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds'
import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'

import { goBack } from '../../components/navigation/goBack'
import { useDevice } from '../../context/DeviceProvider'

const MAX_AGE_MS = minutesToMilliseconds(15)

/**
 * Closes the flow when the app resumes long after the camera opened. The shift and the
 * direction were chosen then, so a photo taken now could clock in to yesterday's shift.
 */
export function useCloseWhenStale(): void {
    const { lifecycle } = useDevice()
    const isFocused = useIsFocused()
    const [openedAt] = useState(() => Date.now())

    useEffect(
        () =>
            lifecycle.addForegroundListener((isForeground) => {
                if (
                    isFocused &&
                    isForeground &&
                    Date.now() - openedAt > MAX_AGE_MS
                ) {
                    goBack()
                }
            }),
        [lifecycle, isFocused, openedAt],
    )
}
