import type { Translations } from '../en'

export const tracking: Translations['tracking'] = {
    active: 'Tu ubicación se comparte hasta que fiches la salida.',
    paused: 'Tu ubicación no se comparte durante el descanso.',
    otherPhone: 'Solo el teléfono con el que fichaste comparte tu ubicación.',
    serviceTitle: 'Entrada fichada',
    problems: {
        undetermined:
            'Permite la ubicación para mostrar que estás en el sitio.',
        denied: 'La ubicación no está permitida y no puedes mostrar que estás en el sitio.',
        approximate:
            'Activa la ubicación precisa para mostrar que estás en el sitio.',
        servicesOff:
            'La ubicación está desactivada y no puedes mostrar que estás en el sitio.',
        startFailed:
            'No se pudo compartir tu ubicación. Tu tiempo sigue contando.',
    },
    remedies: {
        allow: 'Permitir',
        openSettings: 'Ajustes',
        turnOn: 'Activar',
        retry: 'Reintentar',
        useThisPhone: 'Usar este',
    },
    leftSite: {
        title: 'Has salido de {{site}}',
        body: 'Sigues con la entrada fichada y se avisará a tu responsable. Vuelve, empieza un descanso o ficha la salida.',
    },
    disclosure: {
        title: 'Cómo usa Shiftpin tu ubicación',
        what: {
            title: 'Para comprobar que estás en el sitio',
            body: 'Shiftpin recoge tu ubicación precisa al fichar la entrada o la salida, y cada 5 minutos entre ambas, incluso con la app cerrada o sin usar.',
        },
        when: {
            title: 'Solo mientras trabajas',
            body: 'Se detiene en tus descansos y al fichar la salida o cerrar sesión.',
        },
        who: {
            title: 'Solo para tus responsables',
            body: 'La ven en tu registro y reciben una notificación si sales del sitio.',
        },
        accept: 'Aceptar y continuar',
        decline: 'Ahora no',
    },
    quickAction: {
        in: 'Fichar entrada',
        out: 'Fichar salida',
    },
    map: {
        geofence: '{{coordinates}} · radio de {{radius_m}} m',
        unavailable: 'El mapa no está disponible.',
    },
}
