import { Image, type ImageProps, type ImageSource } from 'expo-image'
import { useTheme } from 'styled-components/native'

import { useDevice } from '../context/DeviceProvider'
import { useAppSelector } from '../store/hooks'
import { selectToken } from '../store/session'

/** A media id, with the `path` of its local file while it is waiting to be uploaded. */
export interface MediaReference {
    readonly id: string
    readonly path?: string
}

interface MediaImageProps extends Pick<ImageProps, 'style' | 'contentFit'> {
    readonly media: MediaReference
    readonly label: string
}

export function MediaImage({
    media,
    label,
    style,
    contentFit = 'cover',
}: Readonly<MediaImageProps>) {
    const { files, network } = useDevice()
    const { colors } = useTheme()
    const token = useAppSelector(selectToken)
    const source: ImageSource =
        media.path && files.exists(media.path)
            ? { uri: files.getUri(media.path) }
            : {
                  uri: `${network.apiBaseUrl}/media/${media.id}`,
                  headers: { Authorization: `Bearer ${token ?? ''}` },
              }

    return (
        <Image
            accessible
            accessibilityLabel={label}
            source={source}
            recyclingKey={media.id}
            contentFit={contentFit}
            style={[
                contentFit === 'cover' && {
                    backgroundColor: colors.surfaceVariant,
                },
                style,
            ]}
        />
    )
}
