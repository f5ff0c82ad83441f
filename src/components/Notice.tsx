import { useWindowDimensions } from 'react-native'
import { Text } from 'react-native-paper'
import { styled, useTheme } from 'styled-components/native'

import { MIN_TOUCH_SIZE } from '../theme/theme'
import { getToneColors } from '../theme/tones'
import { Button, type ButtonAction } from './Button'
import { Icon } from './Icon'
import { Row } from './layout'
import type { StatusAppearance } from './StatusChip'

// The action wraps to its own line when it would leave the message less width.
const MIN_MESSAGE_WIDTH = 140

interface NoticeProps extends StatusAppearance {
    readonly message: string
    readonly action?: ButtonAction
}

/** A tinted banner with a message and an optional action. */
export function Notice({ tone, icon, message, action }: NoticeProps) {
    const { container, onContainer } = getToneColors(useTheme(), tone)
    const { fontScale } = useWindowDimensions()

    return (
        <Container
            role={tone === 'error' ? 'alert' : undefined}
            style={{ backgroundColor: container }}
        >
            <Icon source={icon} size={20} color={onContainer} />
            <Body>
                <Message
                    variant="bodyMedium"
                    style={{
                        color: onContainer,
                        flexBasis: MIN_MESSAGE_WIDTH * fontScale,
                    }}
                >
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
            </Body>
        </Container>
    )
}

const Container = styled(Row)`
    min-height: ${MIN_TOUCH_SIZE}px;
    padding: 0px ${({ theme }) => theme.spacing.sm}px 0px
        ${({ theme }) => theme.spacing.md}px;
    border-radius: ${({ theme }) => theme.spacing.md}px;
`

const Body = styled.View`
    flex: 1;
    flex-direction: row;
    flex-wrap: wrap;
    align-items: center;
    justify-content: flex-end;
    column-gap: ${({ theme }) => theme.spacing.sm}px;
`

const Message = styled(Text)`
    flex-grow: 1;
    flex-shrink: 1;
    padding: ${({ theme }) => theme.spacing.md}px 0px;
`
