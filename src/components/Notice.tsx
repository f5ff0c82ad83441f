import { Text } from 'react-native-paper'
import { styled, useTheme } from 'styled-components/native'

import { MIN_TOUCH_SIZE } from '../theme/theme'
import { getToneColors } from '../theme/tones'
import { Button, type ButtonAction } from './Button'
import { Icon } from './Icon'
import { Row } from './layout'
import type { StatusAppearance } from './StatusChip'

interface NoticeProps extends StatusAppearance {
    readonly message: string
    readonly action?: ButtonAction
}

/** A tinted banner with a message and an optional action. */
export function Notice({ tone, icon, message, action }: NoticeProps) {
    const { container, onContainer } = getToneColors(useTheme(), tone)

    return (
        <Container
            role={tone === 'error' ? 'alert' : undefined}
            style={{ backgroundColor: container }}
        >
            <Icon source={icon} size={20} color={onContainer} />
            <Message variant="bodyMedium" style={{ color: onContainer }}>
                {message}
            </Message>
            {action && (
                <Button
                    compact
                    textColor={onContainer}
                    onPress={action.onPress}
                >
                    {action.label}
                </Button>
            )}
        </Container>
    )
}

const Container = styled(Row)`
    min-height: ${MIN_TOUCH_SIZE}px;
    padding: 0px ${({ theme }) => theme.spacing.sm}px 0px
        ${({ theme }) => theme.spacing.md}px;
    border-radius: ${({ theme }) => theme.spacing.md}px;
`

const Message = styled(Text)`
    flex: 1;
    padding: ${({ theme }) => theme.spacing.md}px 0px;
`
