import type { Translations } from '../en'

export const alerts: Translations['alerts'] = {
    title: 'Alertas',
    unreadButton_one: 'Alertas, {{count}} sin leer',
    unreadButton_other: 'Alertas, {{count}} sin leer',
    new: 'Nueva',
    unread: 'Sin leer',
    resolved: 'Resuelta',
    markAllRead: 'Marcar todas como leídas',
    markedAllRead: 'Alertas marcadas como leídas',
    kind: 'Tipo',
    allKinds: 'Todos los tipos',
    kinds: {
        missed_clock: 'Fichaje omitido',
        outside_fence: 'Fichaje fuera del sitio',
        left_site: 'Salió del sitio',
    },
    messages: {
        clockedInOffSite: '{{name}} fichó la entrada fuera del sitio',
        clockedOutOffSite: '{{name}} fichó la salida fuera del sitio',
        leftSite: '{{name}} salió del sitio',
        missedClockIn: '{{name}} no fichó la entrada',
        missedClockOut: '{{name}} no fichó la salida',
    },
    distanceFromSite: 'A {{distance}} de {{site}}',
    empty: {
        title: 'No hay alertas',
        description:
            'Aquí verás cuándo alguien no ficha, ficha fuera del sitio o sale de él.',
        filtered: 'Nada coincide con estos filtros.',
    },
}
