import { Children, type PropsWithChildren } from 'react'
import { Button as PaperButton, type ButtonProps } from 'react-native-paper'
import { styled, useTheme } from 'styled-components/native'

import { MIN_TOUCH_SIZE } from '../theme/theme'
import { WrappingRow } from './layout'

// Paper truncates a label to one line, which larger text would make unreadable.
const MAX_LABEL_SCALE = 1.5

interface AppButtonProps extends ButtonProps {
    readonly isDestructive?: boolean
}

export interface ButtonAction {
    readonly label: string
    readonly icon?: string
    readonly onPress: () => void
}

/** Paper's button, raised from 40 dp to the minimum touch size. */
export function Button({
    isDestructive = false,
    style,
    contentStyle,
    ...props
}: Readonly<AppButtonProps>) {
    const { colors } = useTheme()

    return (
        <PaperButton
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            textColor={isDestructive ? colors.error : undefined}
            // Keeps the icon's glyph out of the accessible name.
            accessibilityLabel={
                typeof props.children === 'string' ? props.children : undefined
            }
            style={[{ borderRadius: MIN_TOUCH_SIZE }, style]}
            contentStyle={[{ minHeight: MIN_TOUCH_SIZE }, contentStyle]}
            {...props}
        />
    )
}

/** Buttons that share a row, and stack when their labels do not fit. */
export function ButtonRow({ children }: Readonly<PropsWithChildren>) {
    return (
        <WrappingRow>
            {Children.map(children, (child) =>
                child ? <ButtonCell>{child}</ButtonCell> : null,
            )}
        </WrappingRow>
    )
}

const ButtonCell = styled.View`
    flex-grow: 1;
    min-width: 48%;
    max-width: 100%;
`
