import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { goBack } from '../../components/navigation/goBack'
import { Screen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import { useDevice } from '../../context/DeviceProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import LocationDisclosure from '../tracking/LocationDisclosure'
import { CameraBackground } from './CameraOverlay'
import { useClockAccess, type BlockedReason } from './useClockAccess'

const BLOCKED_ICONS = {
    cameraDenied: 'camera-off-outline',
    locationDenied: 'map-marker-off-outline',
    approximate: 'map-marker-question-outline',
    servicesOff: 'crosshairs-off',
} satisfies Record<BlockedReason, string>

interface BlockedStepProps {
    readonly title: string
    readonly reason: BlockedReason
}

interface AccessGuardProps {
    readonly title: string
    readonly children: ReactNode
}

function BlockedStep({ title, reason }: BlockedStepProps) {
    const { t } = useTranslation()
    const { system } = useDevice()
    const openSettings = useAsyncAction(() =>
        reason === 'servicesOff'
            ? system.openLocationSettings()
            : system.openSettings(),
    )

    return (
        <Screen
            title={title}
            footer={
                <Button
                    mode="contained"
                    icon="cog-outline"
                    onPress={openSettings.run}
                >
                    {t('common.photos.openSettings')}
                </Button>
            }
        >
            <ScrollContent>
                <EmptyState
                    icon={BLOCKED_ICONS[reason]}
                    tone="warning"
                    title={t(`home.blocked.${reason}.title`)}
                    description={t(`home.blocked.${reason}.description`)}
                />
            </ScrollContent>
        </Screen>
    )
}

/** Renders `children` only with camera and precise location access, and otherwise explains what is missing. */
export function AccessGuard({ title, children }: AccessGuardProps) {
    const { access, requestAccess } = useClockAccess()

    switch (access) {
        case 'granted':
            return <>{children}</>
        case 'checking':
            return <CameraBackground />
        case 'needsDisclosure':
            return (
                <Screen title={title}>
                    <LocationDisclosure
                        onAccept={requestAccess}
                        onDecline={goBack}
                    />
                </Screen>
            )
        default:
            return <BlockedStep title={title} reason={access} />
    }
}
