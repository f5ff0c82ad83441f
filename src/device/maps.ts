import type { ComponentType, ReactNode } from 'react'

import type { Coordinates, Geofence } from '../utils/geofence'
import type { MapRegion } from '../utils/mapRegion'

export interface MapCircle extends Geofence {
    readonly strokeColor: string
    readonly fillColor: string
}

export interface MapMarker extends Coordinates {
    readonly id: string
    /** Drawn centred on the coordinates. */
    readonly content: ReactNode
}

export interface MapPath {
    readonly points: readonly Coordinates[]
    readonly color: string
}

export interface MapViewProps {
    readonly region: MapRegion
    readonly isDark: boolean
    readonly circle?: MapCircle
    readonly markers: readonly MapMarker[]
    readonly dashedPath: MapPath
    /** Also enables panning and zooming. */
    readonly onPress?: (coordinates: Coordinates) => void
    readonly onTilesLoaded: () => void
}

export interface MapsAdapter {
    /** Fills its parent. Null in a build without a Google Maps key, where mounting a map crashes. */
    readonly MapView: ComponentType<MapViewProps> | null
}
