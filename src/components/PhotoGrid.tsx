import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton, TouchableRipple } from 'react-native-paper'
import { styled } from 'styled-components/native'

import { useDisclosure } from '../hooks/useDisclosure'
import { MIN_TOUCH_SIZE } from '../theme/theme'
import { MediaImage, type MediaReference } from './MediaImage'
import { PhotoViewer } from './PhotoViewer'

interface PhotoThumbnailProps {
    readonly photo: MediaReference
    readonly label: string
    readonly width?: number
    readonly height?: number
}

interface PhotoGridProps<Photo> {
    readonly photos: readonly Photo[]
    readonly onRemove?: (photo: Photo) => void
}

/** One small photo that opens the viewer. */
export function PhotoThumbnail({
    photo,
    label,
    width = MIN_TOUCH_SIZE,
    height = width,
}: PhotoThumbnailProps) {
    const viewer = useDisclosure()

    return (
        <>
            <Tile
                borderless
                role="button"
                aria-label={label}
                onPress={viewer.open}
            >
                <MediaImage
                    media={photo}
                    label={label}
                    style={{ width, height }}
                />
            </Tile>
            {viewer.isOpen && (
                <PhotoViewer
                    title={label}
                    photos={[photo]}
                    onClose={viewer.close}
                />
            )}
        </>
    )
}

export function PhotoGrid<Photo extends MediaReference>({
    photos,
    onRemove,
}: PhotoGridProps<Photo>) {
    const { t } = useTranslation()
    const [openIndex, setOpenIndex] = useState<number | null>(null)

    return (
        <View>
            <Grid>
                {photos.map((photo, index) => {
                    const label = t('common.photos.position', {
                        number: index + 1,
                        total: photos.length,
                    })
                    return (
                        <Cell key={photo.id}>
                            <Tile
                                borderless
                                role="button"
                                aria-label={label}
                                onPress={() => setOpenIndex(index)}
                            >
                                <MediaImage
                                    media={photo}
                                    label={label}
                                    style={{ aspectRatio: 1 }}
                                />
                            </Tile>
                            {onRemove && (
                                <RemoveButton
                                    icon="close"
                                    mode="contained-tonal"
                                    size={16}
                                    accessibilityLabel={t(
                                        'common.photos.remove',
                                        { number: index + 1 },
                                    )}
                                    onPress={() => onRemove(photo)}
                                />
                            )}
                        </Cell>
                    )
                })}
            </Grid>
            {openIndex !== null && (
                <PhotoViewer
                    title={t('common.photos.title')}
                    photos={photos}
                    initialIndex={openIndex}
                    onClose={() => setOpenIndex(null)}
                />
            )}
        </View>
    )
}

const Grid = styled.View`
    flex-direction: row;
    flex-wrap: wrap;
    margin: -${({ theme }) => theme.spacing.xs}px;
`

const Cell = styled.View`
    width: 33.33%;
    padding: ${({ theme }) => theme.spacing.xs}px;
`

const Tile = styled(TouchableRipple)`
    border-radius: ${({ theme }) => theme.radius.chip}px;
`

const RemoveButton = styled(IconButton)`
    position: absolute;
    top: 2px;
    right: 2px;
`
