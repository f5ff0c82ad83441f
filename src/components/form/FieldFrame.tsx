import type { ReactNode } from 'react'
import { styled } from 'styled-components/native'

import { Column } from '../layout'
import { SecondaryText } from '../typography'

interface FieldFrameProps {
    /** Omitted when the control draws its own label. */
    readonly label?: string
    readonly helperText?: string
    readonly errorMessage?: string
    readonly children: ReactNode
}

/** Puts a label above a control, and its error or helper text below. */
export function FieldFrame({
    label,
    helperText,
    errorMessage,
    children,
}: FieldFrameProps) {
    return (
        <Column $gap="xs">
            {label ? <Label variant="labelLarge">{label}</Label> : null}
            {children}
            {errorMessage ? (
                <Message role="alert" variant="bodySmall" $tone="error">
                    {errorMessage}
                </Message>
            ) : null}
            {helperText && !errorMessage ? (
                <Message variant="bodySmall">{helperText}</Message>
            ) : null}
        </Column>
    )
}

const Label = styled(SecondaryText)`
    padding: ${({ theme }) => theme.spacing.xs}px;
`

const Message = styled(SecondaryText)`
    padding: 0px ${({ theme }) => theme.spacing.lg}px;
`
