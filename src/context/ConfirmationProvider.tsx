import { createContext, useState, type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native'
import { Button, Dialog, Text } from 'react-native-paper'
import { styled, useTheme } from 'styled-components/native'

import { useRequiredContext } from './useRequiredContext'

// With large text the message scrolls, so that the buttons stay on the screen.
const MAX_TEXT_HEIGHT_RATIO = 0.6

interface ConfirmationOptions {
    readonly title: string
    readonly message: string
    readonly confirmLabel: string
    readonly cancelLabel?: string
    readonly isDestructive?: boolean
}

interface ConfirmationRequest extends ConfirmationOptions {
    readonly resolve: (isConfirmed: boolean) => void
}

type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>

const ConfirmationContext = createContext<RequestConfirmation | null>(null)

/** Returns a function that opens a dialog and resolves with the user's decision. */
export function useConfirmation(): RequestConfirmation {
    return useRequiredContext(ConfirmationContext, 'ConfirmationProvider')
}

export function ConfirmationProvider({
    children,
}: Readonly<PropsWithChildren>) {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { height } = useWindowDimensions()
    const [request, setRequest] = useState<ConfirmationRequest | null>(null)

    const requestConfirmation: RequestConfirmation = (options) => {
        // An open keyboard would cover the dialog's buttons.
        Keyboard.dismiss()
        return new Promise((resolve) => setRequest({ ...options, resolve }))
    }

    const closeDialog = (isConfirmed: boolean) => {
        request?.resolve(isConfirmed)
        setRequest(null)
    }

    return (
        <ConfirmationContext value={requestConfirmation}>
            {children}
            {request && (
                <Dialog visible onDismiss={() => closeDialog(false)}>
                    <View role="alertdialog" aria-label={request.title}>
                        <ScrollView
                            style={{
                                maxHeight: height * MAX_TEXT_HEIGHT_RATIO,
                            }}
                        >
                            <Title>{request.title}</Title>
                            <Dialog.Content>
                                <Text variant="bodyMedium">
                                    {request.message}
                                </Text>
                            </Dialog.Content>
                        </ScrollView>
                        <Actions>
                            <Button onPress={() => closeDialog(false)}>
                                {request.cancelLabel ?? t('common.cancel')}
                            </Button>
                            <Button
                                textColor={
                                    request.isDestructive
                                        ? colors.error
                                        : undefined
                                }
                                onPress={() => closeDialog(true)}
                            >
                                {request.confirmLabel}
                            </Button>
                        </Actions>
                    </View>
                </Dialog>
            )}
        </ConfirmationContext>
    )
}

const Title = styled(Dialog.Title)`
    margin-top: 0px;
`

const Actions = styled(Dialog.Actions)`
    flex-wrap: wrap;
`
