import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Appbar, Text } from 'react-native-paper'
import { SafeAreaView } from 'react-native-safe-area-context'
import { styled } from 'styled-components/native'

import { Column, Fill } from '../../components/layout'
import { goBack } from '../../components/navigation/goBack'

// The controls lie on a camera image, so their colours do not follow the theme.
export const OVERLAY_COLOR = '#FFFFFF'
export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.55)'

interface CameraOverlayProps {
    readonly title: string
    readonly status: ReactNode
    readonly instruction: string
    readonly canClose: boolean
    readonly children: ReactNode
}

export function CameraOverlay({
    title,
    status,
    instruction,
    canClose,
    children,
}: CameraOverlayProps) {
    const { t } = useTranslation()

    return (
        <Overlay edges={['bottom']}>
            <StatusBar style="light" />
            <Header mode="small">
                <Appbar.Action
                    icon="close"
                    color={OVERLAY_COLOR}
                    accessibilityLabel={t('common.cancel')}
                    disabled={!canClose}
                    onPress={goBack}
                />
                <Appbar.Content title={title} color={OVERLAY_COLOR} />
            </Header>
            <Status aria-live="polite">{status}</Status>
            <FaceGuideArea>
                <FaceGuide />
            </FaceGuideArea>
            <Controls $gap="lg">
                <Instruction variant="bodyLarge">{instruction}</Instruction>
                {children}
            </Controls>
        </Overlay>
    )
}

export const CameraBackground = styled(Fill)`
    background-color: ${({ theme }) => theme.colors.scrim};
`

const Overlay = styled(SafeAreaView)`
    position: absolute;
    width: 100%;
    height: 100%;
`

const Header = styled(Appbar.Header)`
    background-color: ${SCRIM_COLOR};
`

const Status = styled.View`
    flex-direction: row;
    justify-content: center;
    padding: ${({ theme }) => theme.spacing.md}px;
`

const Controls = styled(Column)`
    padding: ${({ theme }) => theme.spacing.xl}px
        ${({ theme }) => theme.spacing.lg}px;
`

const FaceGuideArea = styled(Fill)`
    align-items: center;
    justify-content: center;
`

const FaceGuide = styled.View`
    height: 80%;
    max-height: 350px;
    aspect-ratio: 0.74;
    border: 3px solid ${OVERLAY_COLOR};
    border-radius: 50%;
`

const Instruction = styled(Text)`
    align-self: center;
    overflow: hidden;
    padding: ${({ theme }) => theme.spacing.xs}px
        ${({ theme }) => theme.spacing.md}px;
    border-radius: ${({ theme }) => theme.radius.card}px;
    background-color: ${SCRIM_COLOR};
    color: ${OVERLAY_COLOR};
    text-align: center;
`
