import { useState } from 'react'
import { Platform } from 'react-native'
import MapView, {
    Circle,
    Marker,
    Polyline,
    PROVIDER_GOOGLE,
    type LatLng,
    type MapPressEvent,
    type PoiClickEvent,
} from 'react-native-maps'
import { styled } from 'styled-components/native'

import type { MapsAdapter, MapViewProps } from '../maps'
import type { Coordinates } from '../types'
import { getBuildSettings } from './buildSettings'

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 }
const DASH_PATTERN = [8, 8]

function toLatLng({ lat, lng }: Coordinates): LatLng {
    return { latitude: lat, longitude: lng }
}

function NativeMapView({
    region,
    isDark,
    circle,
    markers,
    dashedPath,
    onPress,
    onTilesLoaded,
}: MapViewProps) {
    // Markers are redrawn on every frame while they track view changes.
    const [tracksViewChanges, setTracksViewChanges] = useState(true)
    const isInteractive = Boolean(onPress)

    function handleMapLoaded() {
        setTracksViewChanges(false)
        onTilesLoaded()
    }

    function handlePress({
        nativeEvent: { coordinate },
    }: MapPressEvent | PoiClickEvent) {
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
    }

    return (
        <GoogleMap
            provider={PROVIDER_GOOGLE}
            region={{
                ...toLatLng(region),
                latitudeDelta: region.latDelta,
                longitudeDelta: region.lngDelta,
            }}
            userInterfaceStyle={isDark ? 'dark' : 'light'}
            // A drag that starts on a fixed map must scroll the screen.
            pointerEvents={isInteractive ? 'auto' : 'none'}
            scrollEnabled={isInteractive}
            zoomEnabled={isInteractive}
            rotateEnabled={false}
            pitchEnabled={false}
            toolbarEnabled={false}
            moveOnMarkerPress={false}
            onMapLoaded={handleMapLoaded}
            onPress={handlePress}
            onPoiClick={handlePress}
        >
            {circle && (
                <Circle
                    center={toLatLng(circle)}
                    radius={circle.radius_m}
                    strokeWidth={2}
                    strokeColor={circle.strokeColor}
                    fillColor={circle.fillColor}
                />
            )}
            {dashedPath.points.length > 1 && (
                <Polyline
                    coordinates={dashedPath.points.map(toLatLng)}
                    strokeWidth={2}
                    strokeColor={dashedPath.color}
                    lineDashPattern={DASH_PATTERN}
                />
            )}
            {markers.map((marker, index) => (
                <Marker
                    key={marker.id}
                    coordinate={toLatLng(marker)}
                    anchor={CENTRE_ANCHOR}
                    zIndex={index}
                    tracksViewChanges={tracksViewChanges}
                >
                    {marker.content}
                </Marker>
            ))}
        </GoogleMap>
    )
}

export function createNativeMaps(): MapsAdapter {
    const hasKey = getBuildSettings().platformsWithMapsKey.includes(Platform.OS)
    return { MapView: hasKey ? NativeMapView : null }
}

const GoogleMap = styled(MapView)`
    flex: 1;
`
