import type { ReactNode } from 'react'
import { styled } from 'styled-components/native'

import { Button, type ButtonAction } from '../../components/Button'
import { Card } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { WrappingRow } from '../../components/layout'
import { SecondaryText } from '../../components/typography'

const CLOCK_BUTTON_HEIGHT = 72

interface ClockCardFrameProps {
    readonly caption: string
    readonly statusChip: ReactNode
    readonly children: ReactNode
}

export function ClockCardFrame({
    caption,
    statusChip,
    children,
}: ClockCardFrameProps) {
    return (
        <Container>
            <Header>
                <Caption variant="labelMedium">{caption}</Caption>
                {statusChip}
            </Header>
            {children}
        </Container>
    )
}

/** The card's main action, large enough for a gloved thumb. */
export function ClockButton({ label, icon, onPress }: Required<ButtonAction>) {
    return (
        <Button
            mode="contained"
            icon={({ color }) => <Icon source={icon} size={28} color={color} />}
            contentStyle={{ minHeight: CLOCK_BUTTON_HEIGHT }}
            labelStyle={{ fontSize: 22, lineHeight: 28 }}
            onPress={onPress}
        >
            {label}
        </Button>
    )
}

const Container = styled(Card)`
    gap: ${({ theme }) => theme.spacing.md}px;
    border-radius: ${({ theme }) => theme.radius.clockCard}px;
`

const Header = styled(WrappingRow)`
    justify-content: space-between;
`

const Caption = styled(SecondaryText)`
    flex-shrink: 1;
`
