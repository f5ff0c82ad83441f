import { useTranslation } from 'react-i18next'

import type { Site } from '../../api/generated'
import { StatusChip } from '../../components/StatusChip'
import { useFormatters } from '../../hooks/useFormatters'
import type { LocationFix } from '../../services/locationFix'
import { calculateDistanceM, isInsideGeofence } from '../../utils/geofence'

interface LocationChipProps {
    /** Undefined while the fix is being acquired. */
    readonly fix: LocationFix | null | undefined
    readonly site: Site | undefined
}

export function LocationChip({ fix, site }: LocationChipProps) {
    const { t } = useTranslation()
    const { formatDistance } = useFormatters()

    if (fix === undefined) {
        return (
            <StatusChip
                tone="secondary"
                icon="crosshairs-gps"
                label={t('home.location.searching')}
            />
        )
    }
    if (fix === null) {
        return (
            <StatusChip
                tone="warning"
                icon="map-marker-off-outline"
                label={t('home.location.missing')}
            />
        )
    }
    const accuracy = formatDistance(fix.accuracy_m)
    if (!site) {
        return (
            <StatusChip
                tone="secondary"
                icon="map-marker"
                label={t('home.location.found', { accuracy })}
            />
        )
    }
    if (isInsideGeofence(fix, site)) {
        return (
            <StatusChip
                tone="success"
                icon="map-marker-check"
                label={t('home.location.inside', { site: site.name, accuracy })}
            />
        )
    }
    const distance = formatDistance(calculateDistanceM(fix, site))
    return (
        <StatusChip
            tone="warning"
            icon="map-marker-alert"
            label={t('home.location.outside', { site: site.name, distance })}
        />
    )
}
