import { Avatar } from 'react-native-paper'
import { useTheme } from 'styled-components/native'

import { getToneColors, type Tone } from '../theme/tones'

interface IconAvatarProps {
    readonly icon: string
    readonly tone?: Tone
    readonly size?: number
}

export function IconAvatar({
    icon,
    tone = 'secondary',
    size = 40,
}: IconAvatarProps) {
    const { container, onContainer } = getToneColors(useTheme(), tone)

    return (
        <Avatar.Icon
            aria-hidden
            icon={icon}
            size={size}
            color={onContainer}
            style={{ backgroundColor: container }}
        />
    )
}
