import type { PropsWithChildren } from 'react'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { Portal } from 'react-native-paper'

import { i18n } from '../i18n/i18n'
import { ConfirmationProvider } from './ConfirmationProvider'
import { SnackbarProvider } from './SnackbarProvider'
import { ThemeProvider } from './ThemeProvider'

/** Portal.Host is innermost so that sheets can open dialogs and snackbars, and render below them. */
export function UiProviders({ children }: Readonly<PropsWithChildren>) {
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <I18nextProvider i18n={i18n}>
                    <ThemeProvider>
                        <SnackbarProvider>
                            <ConfirmationProvider>
                                <Portal.Host>{children}</Portal.Host>
                            </ConfirmationProvider>
                        </SnackbarProvider>
                    </ThemeProvider>
                </I18nextProvider>
            </KeyboardProvider>
        </GestureHandlerRootView>
    )
}
