import type { Translations } from '../en'

export const tracking: Translations['tracking'] = {
    map: {
        geofence: '{{coordinates}} · radio de {{radius_m}} m',
        unavailable: 'El mapa no está disponible ahora.',
    },
}
