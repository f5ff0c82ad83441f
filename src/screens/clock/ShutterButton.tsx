import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'
import { styled } from 'styled-components/native'

import { lightColors } from '../../theme/colors'
import { OVERLAY_COLOR, SCRIM_COLOR } from './CameraOverlay'

const SHUTTER_SIZE = 84

interface ShutterButtonProps {
    readonly isReady: boolean
    readonly isBusy: boolean
    readonly onPress: () => void
}

export function ShutterButton({
    isReady,
    isBusy,
    onPress,
}: ShutterButtonProps) {
    const { t } = useTranslation()

    return (
        <Ring
            role="button"
            aria-label={t('common.photos.take')}
            disabled={!isReady || isBusy}
            onPress={() => onPress()}
        >
            {({ pressed }) => (
                <Disc $isDimmed={pressed || !isReady}>
                    {isBusy && (
                        <ActivityIndicator
                            aria-hidden
                            color={lightColors.primary}
                        />
                    )}
                </Disc>
            )}
        </Ring>
    )
}

const Ring = styled.Pressable`
    align-self: center;
    width: ${SHUTTER_SIZE}px;
    height: ${SHUTTER_SIZE}px;
    padding: 4px;
    background-color: ${SCRIM_COLOR};
    border: 4px solid ${OVERLAY_COLOR};
    border-radius: ${SHUTTER_SIZE / 2}px;
`

const Disc = styled.View<{ readonly $isDimmed: boolean }>`
    flex: 1;
    justify-content: center;
    border-radius: ${SHUTTER_SIZE / 2}px;
    background-color: ${OVERLAY_COLOR};
    opacity: ${({ $isDimmed }) => ($isDimmed ? 0.6 : 1)};
`
