export const tracking = {
    map: {
        geofence: '{{coordinates}} · {{radius_m}} m radius',
        unavailable: 'The map is not available right now.',
    },
}
