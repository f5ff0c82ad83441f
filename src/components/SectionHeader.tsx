import { Text } from 'react-native-paper'
import { styled } from 'styled-components/native'

import { Button, type ButtonAction } from './Button'
import { Row } from './layout'
import { SecondaryText } from './typography'

export interface SectionHeaderProps {
    readonly title: string
    /** A count or total, shown opposite the title. */
    readonly detail?: string
    readonly action?: ButtonAction
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
    return (
        <Container>
            <Title role="heading" variant="titleSmall">
                {title}
            </Title>
            {detail ? (
                <SecondaryText variant="labelLarge" $tone="primary">
                    {detail}
                </SecondaryText>
            ) : null}
            {action && (
                <ActionButton
                    compact
                    icon={action.icon}
                    onPress={action.onPress}
                >
                    {action.label}
                </ActionButton>
            )}
        </Container>
    )
}

const Container = styled(Row)`
    padding: 0px ${({ theme }) => theme.spacing.xs}px;
`

const Title = styled(Text)`
    flex: 1;
`

// The negative margin keeps the 48 dp touch target from making the header taller.
const ActionButton = styled(Button)`
    margin: -12px -8px;
`
