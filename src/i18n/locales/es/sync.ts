import type { Translations } from '../en'

export const sync: Translations['sync'] = {
    title: 'En este teléfono',
    view: 'Ver',
    sendNow: 'Enviar ahora',
    addByHand: 'Añadir horas a mano',
    checkHours: 'Revisar mis horas',
    stillClockedIn:
        'Tu jornada sigue abierta. Reinténtalo, o ficha la salida otra vez y corrige después la hora de fin.',
    refused: { in: 'No se aceptó tu entrada', out: 'No se aceptó tu salida' },
    share: 'Compartir como texto',
    shareHeading: 'Sin enviar desde Shiftpin: {{name}}, {{company}}',
    finishedAt: 'Terminó: {{time}}',
    status: {
        synced: 'Todo está enviado',
        offline: 'Sin señal',
        pending_one: '{{count}} elemento por enviar',
        pending_other: '{{count}} elementos por enviar',
        failed_one: 'No se aceptó {{count}} elemento',
        failed_other: 'No se aceptaron {{count}} elementos',
    },
    banner: {
        offline: 'Sin señal. Trabajas sin conexión.',
        offlineItems_one:
            'Sin señal. {{count}} elemento guardado en este teléfono.',
        offlineItems_other:
            'Sin señal. {{count}} elementos guardados en este teléfono.',
    },
    sections: { failed: 'No aceptados', pending: 'Por enviar' },
    pendingHint:
        'Están a salvo en este teléfono y se envían solos cuando hay señal.',
    unreadable_one:
        'No se pudo leer {{count}} elemento guardado. Sigue en este teléfono. Actualiza la app y avisa a tu responsable.',
    unreadable_other:
        'No se pudieron leer {{count}} elementos guardados. Siguen en este teléfono. Actualiza la app y avisa a tu responsable.',
    emptyHint:
        'Lo que hagas sin señal espera aquí y se envía solo cuando vuelve la señal.',
    sent: 'Enviado.',
    stillUnsent_one:
        'No se pudo enviar {{count}} elemento. Sigue en este teléfono.',
    stillUnsent_other:
        'No se pudieron enviar {{count}} elementos. Siguen en este teléfono.',
    discardDialog: {
        title: '¿Descartar este elemento?',
        message:
            '«{{title}}» se borrará de este teléfono y no se enviará. No se puede deshacer.',
    },
    items: {
        in: 'Entrada fichada',
        out: 'Salida fichada',
        breakStarted: 'Inicio de descanso',
        breakEnded: 'Fin de descanso',
        taskSwitched: 'Cambio de tarea',
        location: 'Control de ubicación',
        locations_one: '{{count}} control de ubicación',
        locations_other: '{{count}} controles de ubicación',
    },
    errors: {
        unreachable:
            'No se puede conectar con el servidor. Revisa tu señal e inténtalo de nuevo.',
        server: 'El servidor tiene un problema. Inténtalo de nuevo en un momento.',
        unexpected:
            'Algo salió mal. Comprueba que tu teléfono tiene espacio libre e inténtalo de nuevo.',
        tooLarge:
            'Es demasiado grande para el servidor de tu empresa. Avisa a tu responsable.',
        blocked:
            'La red o el servidor de tu empresa lo bloqueó (error {{status}}). Inténtalo de nuevo o avisa a tu responsable.',
        missingFile: 'Su foto o archivo ya no está en este teléfono.',
    },
}
