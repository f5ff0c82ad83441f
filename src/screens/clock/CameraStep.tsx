import { useIsFocused, usePreventRemove } from 'expo-router'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Site } from '../../api/generated'
import { Notice } from '../../components/Notice'
import { useDevice } from '../../context/DeviceProvider'
import type { CameraHandle } from '../../device/camera'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import type { ClockCapture, ClockEventFields } from '../../services/clocking'
import { OpenTasksPrompt } from '../tasks/OpenTasksPrompt'
import { CameraBackground, CameraOverlay } from './CameraOverlay'
import { LocationChip } from './LocationChip'
import { ShutterButton } from './ShutterButton'
import { useCloseWhenStale } from './useCloseWhenStale'
import { useLocationFix } from './useLocationFix'

interface CameraStepProps {
    readonly type: ClockEventFields['type']
    readonly site: Site | undefined
    /** A rejection keeps the camera open and tells the user that nothing was saved. */
    readonly onCapture: (capture: ClockCapture) => Promise<void>
    readonly onRestart: () => void
}

export function CameraStep({
    type,
    site,
    onCapture,
    onRestart,
}: CameraStepProps) {
    const { t } = useTranslation()
    const { camera, haptics } = useDevice()
    const isFocused = useIsFocused()
    const { fix, waitForFix } = useLocationFix()
    const cameraRef = useRef<CameraHandle>(null)
    const [cameraStatus, setCameraStatus] = useState<
        'starting' | 'ready' | 'failed'
    >('starting')
    const [hasSaveFailed, setHasSaveFailed] = useState(false)
    useCloseWhenStale()

    const takePhoto = async () => {
        const at = new Date().toISOString()
        const [image, currentFix] = await Promise.all([
            cameraRef.current?.takePhoto(),
            waitForFix(),
        ])
        if (image) {
            await onCapture({ at, image, fix: currentFix })
        }
    }

    const shutter = useAsyncAction(() => {
        setHasSaveFailed(false)
        return takePhoto().catch((error: unknown) => {
            console.warn(`Cannot save the clock event of type "${type}"`, error)
            haptics.play('warning')
            setHasSaveFailed(true)
        })
    })

    // After the shutter the event is saved as soon as the fix ends, so the user must see the result.
    usePreventRemove(shutter.isRunning, () => haptics.play('warning'))

    const busyInstruction =
        fix === undefined
            ? t('home.camera.waitingForLocation')
            : t('home.camera.saving')

    return (
        <CameraBackground>
            {isFocused && (
                <camera.CameraView
                    ref={cameraRef}
                    facing="front"
                    onReady={() => setCameraStatus('ready')}
                    onError={() => setCameraStatus('failed')}
                />
            )}
            <CameraOverlay
                title={t(`home.${type}.title`)}
                status={<LocationChip fix={fix} site={site} />}
                instruction={
                    shutter.isRunning
                        ? busyInstruction
                        : t(`home.${type}.takePhoto`)
                }
                canClose={!shutter.isRunning}
            >
                {type === 'out' && <OpenTasksPrompt />}
                {cameraStatus === 'failed' && (
                    <Notice
                        tone="error"
                        icon="camera-off-outline"
                        message={t('home.camera.failed')}
                        action={{
                            label: t('common.retry'),
                            onPress: onRestart,
                        }}
                    />
                )}
                {hasSaveFailed && (
                    <Notice
                        tone="error"
                        icon="alert-circle-outline"
                        message={t(`home.${type}.saveFailed`)}
                    />
                )}
                <ShutterButton
                    isReady={cameraStatus === 'ready'}
                    isBusy={shutter.isRunning}
                    onPress={shutter.run}
                />
            </CameraOverlay>
        </CameraBackground>
    )
}
