import { createContext, useState, type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, Dialog, Text } from 'react-native-paper'
import { styled, useTheme } from 'styled-components/native'

import { useRequiredContext } from './useRequiredContext'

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
    const [request, setRequest] = useState<ConfirmationRequest | null>(null)

    const requestConfirmation: RequestConfirmation = (options) =>
        new Promise((resolve) => setRequest({ ...options, resolve }))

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
                        <Title>{request.title}</Title>
                        <Dialog.Content>
                            <Text variant="bodyMedium">{request.message}</Text>
                        </Dialog.Content>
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
