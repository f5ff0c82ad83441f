import type { ReactNode } from 'react'
import { Modal } from 'react-native'
import { Button, Text } from 'react-native-paper'
import { styled } from 'styled-components/native'

import type { DateTimePickerProps } from './dateTimePicker'

interface PickerDialogProps extends DateTimePickerProps {
    readonly children: ReactNode
}

/** Presents an inline date or time control as a dialog that confirms `value`. */
export default function PickerDialog({
    title,
    value,
    confirmLabel,
    cancelLabel,
    onConfirm,
    onCancel,
    children,
}: PickerDialogProps) {
    return (
        <Modal transparent aria-label={title} onRequestClose={onCancel}>
            <Backdrop>
                <Surface>
                    <Text variant="titleLarge" role="heading">
                        {title}
                    </Text>
                    {children}
                    <Actions>
                        <Button onPress={onCancel}>{cancelLabel}</Button>
                        <Button
                            mode="contained"
                            disabled={!value}
                            onPress={() => onConfirm(value)}
                        >
                            {confirmLabel}
                        </Button>
                    </Actions>
                </Surface>
            </Backdrop>
        </Modal>
    )
}

const Backdrop = styled.View`
    flex: 1;
    align-items: center;
    justify-content: center;
    background-color: ${({ theme }) => theme.colors.backdrop};
`

const Surface = styled.View`
    width: 100%;
    max-width: 352px;
    gap: ${({ theme }) => theme.spacing.lg}px;
    padding: ${({ theme }) => theme.spacing.lg}px;
    border-radius: ${({ theme }) => theme.radius.clockCard}px;
    background-color: ${({ theme }) => theme.colors.elevation.level3};
`

const Actions = styled.View`
    flex-direction: row;
    justify-content: flex-end;
    gap: ${({ theme }) => theme.spacing.sm}px;
`
