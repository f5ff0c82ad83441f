import { createContext, useState, type PropsWithChildren } from 'react'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Snackbar } from 'react-native-paper'

import { useRequiredContext } from './useRequiredContext'

// Clears the tab bar and a screen's footer, so that the main action stays within reach.
const BOTTOM_OFFSET = 80
const DURATION_MS = 5000

interface SnackbarAction {
    readonly label: string
    readonly onPress: () => void
}

interface SnackbarContent {
    readonly key: number
    readonly message: string
    readonly action?: SnackbarAction
}

type ShowSnackbar = (message: string, action?: SnackbarAction) => void

const SnackbarContext = createContext<ShowSnackbar | null>(null)

export function useSnackbar(): ShowSnackbar {
    return useRequiredContext(SnackbarContext, 'SnackbarProvider')
}

export function SnackbarProvider({ children }: Readonly<PropsWithChildren>) {
    const [content, setContent] = useState<SnackbarContent | null>(null)
    // An edge-to-edge window does not shrink, so the keyboard would cover the snackbar.
    const keyboardHeight = useKeyboardState(({ isVisible, height }) =>
        isVisible ? height : 0,
    )

    const showSnackbar: ShowSnackbar = (message, action) => {
        setContent((previous) => ({
            key: (previous?.key ?? 0) + 1,
            message,
            action,
        }))
    }

    return (
        <SnackbarContext value={showSnackbar}>
            {children}
            {content && (
                <Snackbar
                    key={content.key}
                    visible
                    duration={DURATION_MS}
                    action={content.action}
                    wrapperStyle={{ bottom: keyboardHeight + BOTTOM_OFFSET }}
                    onDismiss={() => setContent(null)}
                >
                    {content.message}
                </Snackbar>
            )}
        </SnackbarContext>
    )
}
