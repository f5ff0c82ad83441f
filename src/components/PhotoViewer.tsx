import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'

import { FullScreenModal } from './FullScreenModal'
import { IconButton } from './IconButton'
import { Row } from './layout'
import { MediaImage, type MediaReference } from './MediaImage'
import { SecondaryText } from './typography'
import { ZoomView } from './ZoomView'

interface PhotoViewerProps {
    readonly title: string
    readonly photos: readonly MediaReference[]
    readonly initialIndex?: number
    readonly onClose: () => void
}

/** A full-screen viewer, open for as long as it is mounted. */
export function PhotoViewer({
    title,
    photos,
    initialIndex = 0,
    onClose,
}: PhotoViewerProps) {
    const { t } = useTranslation()
    const [index, setIndex] = useState(initialIndex)
    const photo = photos[index]
    const positionLabel = t('common.photos.position', {
        number: index + 1,
        total: photos.length,
    })

    return (
        <FullScreenModal title={title} onClose={onClose}>
            {photo && (
                <ZoomView key={photo.id}>
                    <MediaImage
                        media={photo}
                        label={positionLabel}
                        contentFit="contain"
                        style={{ flex: 1 }}
                    />
                </ZoomView>
            )}
            {photos.length > 1 && (
                <Controls>
                    <IconButton
                        icon="chevron-left"
                        label={t('common.photos.previous')}
                        disabled={index === 0}
                        onPress={() => setIndex(index - 1)}
                    />
                    <SecondaryText variant="labelLarge">
                        {positionLabel}
                    </SecondaryText>
                    <IconButton
                        icon="chevron-right"
                        label={t('common.photos.next')}
                        disabled={index === photos.length - 1}
                        onPress={() => setIndex(index + 1)}
                    />
                </Controls>
            )}
        </FullScreenModal>
    )
}

const Controls = styled(Row)`
    justify-content: space-between;
    padding: ${({ theme }) => theme.spacing.lg}px;
`
