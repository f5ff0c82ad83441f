import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal } from 'react-native'
import { Appbar } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { styled } from 'styled-components/native'

import { IconButton } from './IconButton'
import { Fill, Row } from './layout'
import { MediaImage, type MediaReference } from './MediaImage'
import { SecondaryText } from './typography'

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
    const insets = useSafeAreaInsets()
    const [index, setIndex] = useState(initialIndex)
    const photo = photos[index]
    const positionLabel = t('common.photos.position', {
        number: index + 1,
        total: photos.length,
    })

    return (
        <Modal
            animationType="fade"
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onClose}
        >
            <Container style={{ paddingBottom: insets.bottom }}>
                <Appbar.Header mode="small">
                    <IconButton
                        icon="close"
                        label={t('common.close')}
                        onPress={onClose}
                    />
                    <Appbar.Content title={title} />
                </Appbar.Header>
                {photo && (
                    <MediaImage
                        media={photo}
                        label={positionLabel}
                        contentFit="contain"
                        style={{ flex: 1 }}
                    />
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
            </Container>
        </Modal>
    )
}

const Container = styled(Fill)`
    background-color: ${({ theme }) => theme.colors.background};
`

const Controls = styled(Row)`
    justify-content: space-between;
    padding: ${({ theme }) => theme.spacing.lg}px;
`
