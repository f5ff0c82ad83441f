import { IconButton as PaperIconButton } from 'react-native-paper'
import { useTheme } from 'styled-components/native'

import { MIN_TOUCH_SIZE } from '../theme/theme'
import type { Tone } from '../theme/tones'
import type { ButtonAction } from './Button'

interface IconButtonProps extends Required<ButtonAction> {
    readonly tone?: Tone
    readonly disabled?: boolean
    readonly loading?: boolean
}

/** Paper's icon button at the minimum touch size, with a required accessible label. */
export function IconButton({
    label,
    tone,
    onPress,
    ...props
}: IconButtonProps) {
    const { colors } = useTheme()

    return (
        <PaperIconButton
            accessibilityLabel={label}
            iconColor={colors[tone ?? 'onSurfaceVariant']}
            style={{
                width: MIN_TOUCH_SIZE,
                height: MIN_TOUCH_SIZE,
                margin: 0,
                borderRadius: MIN_TOUCH_SIZE / 2,
            }}
            onPress={() => onPress()}
            {...props}
        />
    )
}
