import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { LocationConsentSheet } from '../../components/LocationConsent'
import { useDevice } from '../../context/DeviceProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import type { Coordinates } from '../../device/types'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useDisclosure } from '../../hooks/useDisclosure'
import { acquireLocationFix } from '../../services/locationFix'

interface CurrentLocationButtonProps {
    readonly onLocate: (coordinates: Coordinates) => void
}

export function CurrentLocationButton({
    onLocate,
}: CurrentLocationButtonProps) {
    const { t } = useTranslation()
    const { location, system } = useDevice()
    const showSnackbar = useSnackbar()
    const consentSheet = useDisclosure()

    const findLocation = useAsyncAction(
        async ({ canAsk }: { canAsk: boolean }) => {
            const access = await location.getAccess()
            if (access === 'undetermined' && canAsk) {
                consentSheet.open()
                return
            }
            if (access !== 'granted') {
                const openSettings =
                    access === 'servicesOff'
                        ? system.openLocationSettings
                        : system.openSettings
                showSnackbar(t('sites.locationBlocked'), {
                    label: t('common.photos.openSettings'),
                    onPress: () => void openSettings(),
                })
                return
            }
            const fix = await acquireLocationFix(location)
            if (fix) {
                onLocate(fix)
            } else {
                showSnackbar(t('sites.locationNotFound'))
            }
        },
    )

    const handleConsentClose = () => {
        consentSheet.close()
        findLocation.run({ canAsk: false })
    }

    return (
        <>
            <Button
                mode="contained-tonal"
                icon="crosshairs-gps"
                loading={findLocation.isRunning}
                onPress={() => findLocation.run({ canAsk: true })}
            >
                {t('sites.useMyLocation')}
            </Button>
            {consentSheet.isOpen && (
                <LocationConsentSheet onClose={handleConsentClose} />
            )}
        </>
    )
}
