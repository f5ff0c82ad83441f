import { View } from 'react-native'
import { Avatar } from 'react-native-paper'
import { useTheme } from 'styled-components/native'

import { getToneColors, type Tone } from '../theme/tones'
import { getInitials } from '../utils/text'
import { MediaImage } from './MediaImage'

interface UserAvatarProps {
    readonly name: string
    readonly photoId?: string | null
    readonly tone?: Tone
    readonly size?: number
}

export function UserAvatar({
    name,
    photoId,
    tone = 'secondary',
    size = 40,
}: UserAvatarProps) {
    const { container, onContainer } = getToneColors(useTheme(), tone)

    return (
        <View aria-hidden>
            {photoId ? (
                <MediaImage
                    media={{ id: photoId }}
                    label={name}
                    style={{
                        width: size,
                        height: size,
                        borderRadius: size / 2,
                    }}
                />
            ) : (
                <Avatar.Text
                    label={getInitials(name)}
                    size={size}
                    color={onContainer}
                    maxFontSizeMultiplier={1}
                    labelStyle={{ fontSize: size * 0.36, fontWeight: '500' }}
                    style={{ backgroundColor: container }}
                />
            )}
        </View>
    )
}
