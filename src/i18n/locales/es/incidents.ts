import type { Translations } from '../en'

export const incidents: Translations['incidents'] = {
    title: 'Incidentes',
    detailTitle: 'Incidente',
    queueTitle: 'Informe de incidente',
    report: 'Notificar incidente',
    send: 'Enviar informe',
    saved: 'Informe de incidente guardado.',
    date: 'Fecha',
    time: 'Hora',
    description: 'Qué ocurrió',
    descriptionHint: 'Indica quién estuvo implicado, dónde y qué se hizo.',
    futureTime: 'Esta hora aún no ha llegado.',
    highSeverityHint:
        'Los responsables que no vean la notificación recibirán un SMS y un correo.',
    reportedBy: 'Lo notificó',
    statusChangedBy: '{{name}} · {{time}}',
    statusChanged: 'Estado cambiado a {{status}}.',
    waitingToSend: 'Por enviar',
    severity: {
        label: 'Gravedad',
        all: 'Cualquier gravedad',
        low: 'Baja',
        medium: 'Media',
        high: 'Alta',
    },
    severityLabels: {
        low: 'Gravedad baja',
        medium: 'Gravedad media',
        high: 'Gravedad alta',
    },
    status: {
        label: 'Estado',
        all: 'Cualquier estado',
        open: 'Abierto',
        investigating: 'En estudio',
        closed: 'Cerrado',
    },
    empty: {
        title: 'No hay incidentes',
        description:
            'Notifica aquí una lesión, un daño o un casi accidente, con o sin señal.',
    },
    noMatches: {
        title: 'Ningún incidente coincide',
        description: 'Prueba con otro sitio, estado o gravedad.',
        action: 'Quitar filtros',
    },
}
