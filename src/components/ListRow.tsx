import type { ReactNode } from 'react'
import type { AccessibilityProps } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { styled } from 'styled-components/native'

import { useIsLargeText } from '../hooks/useIsLargeText'
import type { Tone } from '../theme/tones'
import { Icon } from './Icon'
import { Fill, Row } from './layout'
import { SecondaryText } from './typography'

interface ListRowProps extends Pick<
    AccessibilityProps,
    'role' | 'aria-checked' | 'aria-label'
> {
    readonly title: string
    /** 0 shows the whole title. */
    readonly titleLineLimit?: number
    readonly description?: string
    readonly descriptionTone?: Tone
    readonly leading?: ReactNode
    /** Defaults to a chevron on a pressable row; pass null for none. */
    readonly trailing?: ReactNode
    /** A separate control, outside the row's own touch target. */
    readonly action?: ReactNode
    /** Shown below the description. */
    readonly children?: ReactNode
    readonly onPress?: () => void
}

export function ListRow({
    title,
    titleLineLimit = 3,
    description,
    descriptionTone,
    leading,
    trailing,
    action,
    children,
    onPress,
    ...accessibilityProps
}: ListRowProps) {
    const hasChevron =
        onPress !== undefined && trailing === undefined && !action
    // Large text does not fit between a leading and a trailing element.
    const isStacked = useIsLargeText() && Boolean(leading) && Boolean(trailing)
    const content = (
        <Content $gap="md">
            {leading}
            <Fill>
                <Text variant="bodyLarge" numberOfLines={titleLineLimit}>
                    {title}
                </Text>
                {description ? (
                    <SecondaryText variant="bodyMedium" $tone={descriptionTone}>
                        {description}
                    </SecondaryText>
                ) : null}
                {children ? <Details>{children}</Details> : null}
                {isStacked && <Row>{trailing}</Row>}
            </Fill>
            {trailing && !isStacked ? <Trailing>{trailing}</Trailing> : null}
            {hasChevron && <Icon source="chevron-right" />}
        </Content>
    )

    return (
        <Container>
            {onPress ? (
                <Touchable
                    role="button"
                    onPress={onPress}
                    {...accessibilityProps}
                >
                    {content}
                </Touchable>
            ) : (
                <Fill>{content}</Fill>
            )}
            {action}
        </Container>
    )
}

const Container = styled.View`
    flex-direction: row;
    align-items: center;
`

const Touchable = styled(TouchableRipple)`
    flex: 1;
`

const Content = styled(Row)`
    min-height: 56px;
    padding: ${({ theme }) => theme.spacing.sm}px
        ${({ theme }) => theme.spacing.lg}px;
`

const Details = styled.View`
    gap: ${({ theme }) => theme.spacing.xs}px;
    margin: ${({ theme }) => theme.spacing.xs}px 0px;
`

const Trailing = styled.View`
    align-items: flex-end;
    gap: ${({ theme }) => theme.spacing.xs}px;
    max-width: 45%;
`
