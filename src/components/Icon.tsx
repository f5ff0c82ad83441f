import { View } from 'react-native'
import { Icon as PaperIcon } from 'react-native-paper'
import { useTheme } from 'styled-components/native'

import type { Tone } from '../theme/tones'

interface IconProps {
    readonly source: string
    readonly size?: number
    readonly tone?: Tone
    /** Overrides `tone`, for an icon on a coloured container. */
    readonly color?: string
}

/** A decorative icon, which screen readers skip. */
export function Icon({ source, size = 24, tone, color }: IconProps) {
    const { colors } = useTheme()

    return (
        <View aria-hidden>
            <PaperIcon
                source={source}
                size={size}
                color={color ?? colors[tone ?? 'onSurfaceVariant']}
            />
        </View>
    )
}
