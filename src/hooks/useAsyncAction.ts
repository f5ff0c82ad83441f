import { useRef, useState } from 'react'

import { getErrorMessage } from '../api/errors'
import { useSnackbar } from '../context/SnackbarProvider'

/** Wraps a control's handler: a second tap is ignored, and a rejection is shown in a snackbar. */
export function useAsyncAction<Parameters extends unknown[]>(
    action: (...parameters: Parameters) => Promise<unknown>,
) {
    const showSnackbar = useSnackbar()
    const [isRunning, setIsRunning] = useState(false)
    // State alone would admit two taps that arrive before the next render.
    const isRunningRef = useRef(false)

    const run = (...parameters: Parameters) => {
        if (isRunningRef.current) {
            return
        }
        isRunningRef.current = true
        setIsRunning(true)
        void action(...parameters)
            .catch((error: unknown) => showSnackbar(getErrorMessage(error)))
            .finally(() => {
                isRunningRef.current = false
                setIsRunning(false)
            })
    }

    return { run, isRunning }
}
