import { useWindowDimensions } from 'react-native'
import { Text } from 'react-native-paper'
import { styled } from 'styled-components/native'

import type { Tone } from '../theme/tones'
import { Button, type ButtonAction } from './Button'
import { IconAvatar } from './IconAvatar'
import { Column } from './layout'
import { SecondaryText } from './typography'

// In a shorter window, the full padding would put the action behind the FAB.
const MIN_REGULAR_WINDOW_HEIGHT = 720

interface EmptyStateProps {
    readonly icon: string
    readonly tone?: Tone
    readonly title: string
    readonly description: string
    readonly action?: ButtonAction
}

export function EmptyState({
    icon,
    tone = 'primary',
    title,
    description,
    action,
}: EmptyStateProps) {
    const { height } = useWindowDimensions()

    return (
        <Container $gap="lg" $isCompact={height < MIN_REGULAR_WINDOW_HEIGHT}>
            <IconAvatar icon={icon} tone={tone} size={80} />
            <Column $gap="sm">
                <Title role="heading" variant="titleMedium">
                    {title}
                </Title>
                <Description variant="bodyMedium">{description}</Description>
            </Column>
            {action && (
                <Button
                    mode="contained-tonal"
                    icon={action.icon}
                    onPress={action.onPress}
                >
                    {action.label}
                </Button>
            )}
        </Container>
    )
}

const Container = styled(Column)<{ readonly $isCompact: boolean }>`
    flex-grow: 1;
    align-items: center;
    justify-content: center;
    padding: ${({ theme, $isCompact }) => ($isCompact ? theme.spacing.sm : 48)}px
        ${({ theme }) => theme.spacing.xl}px;
`

const Title = styled(Text)`
    text-align: center;
`

const Description = styled(SecondaryText)`
    text-align: center;
`
