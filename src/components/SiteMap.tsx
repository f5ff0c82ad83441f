import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { styled, useTheme } from 'styled-components/native'

import { useDevice } from '../context/DeviceProvider'
import type { MapMarker } from '../device/maps'
import type { Tone } from '../theme/tones'
import type { Coordinates, Geofence } from '../utils/geofence'
import { calculateMapRegion } from '../utils/mapRegion'
import { IconText } from './IconText'
import { Column } from './layout'
import { PinMarker, SampleMarker } from './SiteMapMarkers'

// The map library has no tile error event, so a timeout is the only signal.
const TILE_TIMEOUT_MS = 8_000
const FILL_ALPHA_HEX = '2E'

export interface SiteMapPin extends Coordinates {
    readonly id: string
    readonly label: string
    readonly tone: Tone
}

export interface SiteMapSample extends Coordinates {
    readonly id: string
    readonly inside_fence: boolean | null
}

interface SiteMapProps {
    readonly geofence: Geofence | null
    readonly pins?: readonly SiteMapPin[]
    readonly samples?: readonly SiteMapSample[]
    readonly path?: readonly Coordinates[]
    readonly height?: number
    readonly onPick?: (coordinates: Coordinates) => void
}

/** Accepts `#RRGGBB`, or the `#RRGGBBAA` of wallpaper colours. */
function toFillColor(hexColor: string): string {
    return hexColor.slice(0, '#RRGGBB'.length) + FILL_ALPHA_HEX
}

function formatCoordinates({ lat, lng }: Coordinates): string {
    return `${lat.toFixed(5)}, ${lng.toFixed(5)}`
}

function getSampleTone({ inside_fence }: SiteMapSample): Tone {
    if (inside_fence === null) return 'secondary'
    return inside_fence ? 'primary' : 'error'
}

function buildMarkers(
    pins: readonly SiteMapPin[],
    samples: readonly SiteMapSample[],
): MapMarker[] {
    return [
        ...samples.map((sample) => ({
            ...sample,
            content: <SampleMarker $tone={getSampleTone(sample)} />,
        })),
        ...pins.map((pin) => ({
            ...pin,
            content: <PinMarker label={pin.label} tone={pin.tone} />,
        })),
    ]
}

export default function SiteMap({
    geofence,
    pins = [],
    samples = [],
    path = [],
    height = 180,
    onPick,
}: SiteMapProps) {
    const { t } = useTranslation()
    const { colors, dark } = useTheme()
    const { MapView } = useDevice().maps
    const [areTilesLoaded, setAreTilesLoaded] = useState(false)
    const [hasTimedOut, setHasTimedOut] = useState(false)
    const isMapUnavailable = !MapView || (hasTimedOut && !areTilesLoaded)

    useEffect(() => {
        if (areTilesLoaded) return
        const timeout = setTimeout(() => setHasTimedOut(true), TILE_TIMEOUT_MS)
        return () => clearTimeout(timeout)
    }, [areTilesLoaded])

    return (
        <Column $gap="sm">
            {MapView && (
                <MapFrame $height={height}>
                    <MapView
                        region={calculateMapRegion(geofence, [
                            ...pins,
                            ...samples,
                        ])}
                        isDark={dark}
                        circle={
                            geofence
                                ? {
                                      ...geofence,
                                      strokeColor: colors.primary,
                                      fillColor: toFillColor(colors.primary),
                                  }
                                : undefined
                        }
                        markers={buildMarkers(pins, samples)}
                        dashedPath={{
                            points: path,
                            color: colors.onSurfaceVariant,
                        }}
                        onPress={onPick}
                        onTilesLoaded={() => setAreTilesLoaded(true)}
                    />
                </MapFrame>
            )}

            {geofence && (
                <IconText
                    icon="map-marker-radius-outline"
                    text={t('tracking.map.geofence', {
                        coordinates: formatCoordinates(geofence),
                        radius_m: geofence.radius_m,
                    })}
                />
            )}
            {isMapUnavailable && (
                <>
                    {pins.map((pin) => (
                        <IconText
                            key={pin.id}
                            icon="map-marker-outline"
                            text={`${pin.label}: ${formatCoordinates(pin)}`}
                        />
                    ))}
                    <IconText
                        icon="map-outline"
                        text={t('tracking.map.unavailable')}
                    />
                </>
            )}
        </Column>
    )
}

const MapFrame = styled.View<{ $height: number }>`
    height: ${({ $height }) => $height}px;
    overflow: hidden;
    border-radius: ${({ theme }) => theme.radius.card}px;
    background-color: ${({ theme }) => theme.colors.card};
`
