import { useId, useState, type MouseEvent } from 'react'
import type { LayoutChangeEvent } from 'react-native'
import { styled } from 'styled-components/native'

import type { MapViewProps } from '../../src/device/maps'
import {
    getMetresPerDegreeLng,
    METRES_PER_DEGREE_LAT,
    type Coordinates,
} from '../../src/utils/geofence'
import type { MapRegion } from '../../src/utils/mapRegion'

const LIGHT_PALETTE = { ground: '#E4E9ED', street: '#FFFFFF', park: '#D3E6D5' }
const DARK_PALETTE = { ground: '#232A33', street: '#39424E', park: '#22342C' }

interface Size {
    readonly width: number
    readonly height: number
}

/** An equirectangular projection that fits `region` into the view. */
function createProjection(region: MapRegion, { width, height }: Size) {
    const metresPerDegreeLng = getMetresPerDegreeLng(region.lat)
    const pixelsPerMetre = Math.min(
        width / (region.lngDelta * metresPerDegreeLng),
        height / (region.latDelta * METRES_PER_DEGREE_LAT),
    )
    const pixelsPerLng = pixelsPerMetre * metresPerDegreeLng
    const pixelsPerLat = pixelsPerMetre * METRES_PER_DEGREE_LAT
    return {
        pixelsPerMetre,
        toPoint: ({ lat, lng }: Coordinates) => ({
            x: width / 2 + (lng - region.lng) * pixelsPerLng,
            y: height / 2 - (lat - region.lat) * pixelsPerLat,
        }),
        toCoordinates: (x: number, y: number): Coordinates => ({
            lat: region.lat - (y - height / 2) / pixelsPerLat,
            lng: region.lng + (x - width / 2) / pixelsPerLng,
        }),
    }
}

function Streets({ isDark }: Pick<MapViewProps, 'isDark'>) {
    const patternId = useId()
    const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE
    return (
        <>
            <pattern
                id={patternId}
                width={300}
                height={230}
                patternUnits="userSpaceOnUse"
                patternTransform="rotate(-5)"
            >
                <rect
                    x={222}
                    y={58}
                    width={64}
                    height={78}
                    rx={6}
                    fill={palette.park}
                />
                <path
                    d="M0 42h300M0 152h300M60 0v230M208 0v230"
                    stroke={palette.street}
                    strokeWidth={9}
                />
                <path
                    d="M60 98h148M134 152v78M134 0v42"
                    stroke={palette.street}
                    strokeWidth={3}
                />
            </pattern>
            <rect width="100%" height="100%" fill={palette.ground} />
            <rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </>
    )
}

export default function FakeMapView({
    region,
    isDark,
    circle,
    markers,
    dashedPath,
    onPress,
    onTilesLoaded,
}: MapViewProps) {
    const [size, setSize] = useState<Size>({ width: 0, height: 0 })
    const { pixelsPerMetre, toPoint, toCoordinates } = createProjection(
        region,
        size,
    )

    function handleLayout({ nativeEvent }: LayoutChangeEvent) {
        setSize(nativeEvent.layout)
        onTilesLoaded()
    }

    function handleClick({ currentTarget, clientX, clientY }: MouseEvent) {
        const { left, top } = currentTarget.getBoundingClientRect()
        onPress?.(toCoordinates(clientX - left, clientY - top))
    }

    return (
        <Container onLayout={handleLayout}>
            <svg
                className="fill-parent"
                role="img"
                aria-label="Map"
                cursor={onPress && 'crosshair'}
                onClick={handleClick}
            >
                <Streets isDark={isDark} />
                {circle && (
                    <circle
                        cx={toPoint(circle).x}
                        cy={toPoint(circle).y}
                        r={circle.radius_m * pixelsPerMetre}
                        fill={circle.fillColor}
                        stroke={circle.strokeColor}
                        strokeWidth={2}
                    />
                )}
                <polyline
                    points={dashedPath.points
                        .map(toPoint)
                        .map(({ x, y }) => `${x},${y}`)
                        .join(' ')}
                    fill="none"
                    stroke={dashedPath.color}
                    strokeWidth={1.5}
                    strokeDasharray="4 4"
                />
            </svg>
            {markers.map((marker) => (
                <div
                    key={marker.id}
                    className="map-marker"
                    style={{ left: toPoint(marker).x, top: toPoint(marker).y }}
                >
                    {marker.content}
                </div>
            ))}
        </Container>
    )
}

const Container = styled.View`
    flex: 1;
`
