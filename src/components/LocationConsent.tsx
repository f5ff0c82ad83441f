import { useTranslation } from 'react-i18next'

import { useDevice } from '../context/DeviceProvider'
import { useAsyncAction } from '../hooks/useAsyncAction'
import { useAppDispatch } from '../store/hooks'
import { disclosureAccepted } from '../store/tracking'
import { Button } from './Button'
import { ListCard } from './Card'
import { IconAvatar } from './IconAvatar'
import { ListRow } from './ListRow'
import { Sheet } from './Sheet'

const FACTS = [
    { key: 'what', icon: 'crosshairs-gps' },
    { key: 'when', icon: 'clock-outline' },
    { key: 'who', icon: 'account-eye-outline' },
] as const

export interface LocationConsentProps {
    readonly includesBackground?: boolean
    /** Called after the system prompt, whatever the answer. */
    readonly onAccept: () => void
    readonly onDecline: () => void
}

/** The disclosure that app stores require before a location prompt, and the prompt itself. */
export function LocationConsent({
    includesBackground = false,
    onAccept,
    onDecline,
}: LocationConsentProps) {
    const { t } = useTranslation()
    const { location } = useDevice()
    const dispatch = useAppDispatch()
    const request = useAsyncAction(async () => {
        const access = await location.requestAccess()
        if (includesBackground && access === 'granted') {
            await location.requestBackgroundPermission()
        }
        dispatch(disclosureAccepted())
        onAccept()
    })

    return (
        <>
            <ListCard>
                {FACTS.map(({ key, icon }) => (
                    <ListRow
                        key={key}
                        leading={<IconAvatar icon={icon} />}
                        title={t(`tracking.disclosure.${key}.title`)}
                        description={t(`tracking.disclosure.${key}.body`)}
                    />
                ))}
            </ListCard>
            <Button
                mode="contained"
                loading={request.isRunning}
                onPress={() => request.run()}
            >
                {t('tracking.disclosure.accept')}
            </Button>
            <Button onPress={onDecline}>
                {t('tracking.disclosure.decline')}
            </Button>
        </>
    )
}

interface LocationConsentSheetProps {
    readonly includesBackground?: boolean
    readonly onClose: () => void
}

export function LocationConsentSheet({
    includesBackground,
    onClose,
}: LocationConsentSheetProps) {
    const { t } = useTranslation()

    return (
        <Sheet title={t('tracking.disclosure.title')} onClose={onClose}>
            <LocationConsent
                includesBackground={includesBackground}
                onAccept={onClose}
                onDecline={onClose}
            />
        </Sheet>
    )
}
