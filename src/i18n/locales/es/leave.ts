import type { Translations } from '../en'

export const leave: Translations['leave'] = {
    title: 'Ausencias',
    detailTitle: 'Solicitud de ausencia',
    request: 'Pedir ausencia',
    add: 'Añadir ausencia',
    firstDay: 'Primer día',
    lastDay: 'Último día',
    dayCount_one: '{{count}} día',
    dayCount_other: '{{count}} días',
    requestedAt: 'Pedida el {{time}}',
    reviewedBy: '{{status}} por {{name}}',
    willBeTold: 'Se avisará a {{name}}.',
    reason: 'Motivo (opcional)',
    types: {
        annual: 'Vacaciones',
        sick: 'Enfermedad',
        unpaid: 'Sin sueldo',
        other: 'Otro motivo',
    },
    statuses: {
        pending: 'Pendiente',
        approved: 'Aprobada',
        declined: 'Denegada',
        withdrawn: 'Retirada',
        cancelled: 'Anulada',
    },
    sections: {
        pending: 'A la espera de respuesta',
        closed: 'Resueltas',
    },
    empty: {
        title: 'No hay solicitudes de ausencia',
        employee:
            'Pide aquí tus días libres. Recibirás una notificación con la respuesta.',
        admin: 'Las solicitudes aparecen aquí para que las apruebes o deniegues.',
    },
    form: {
        type: 'Tipo',
        note: 'Nota (opcional)',
        endBeforeStart: 'El último día no puede ser anterior al primero.',
        submit: 'Enviar solicitud',
        sent: 'Solicitud enviada',
        added: 'Solicitud añadida',
    },
    shifts: {
        title: 'Turnos en estos días',
        empty: 'No afecta a ningún turno',
        hint: 'La ausencia no elimina los turnos. Abre uno para reasignarlo o cancelarlo.',
    },
    approve: {
        action: 'Aprobar',
        done: 'Ausencia aprobada',
    },
    decline: {
        action: 'Denegar',
        confirmTitle: '¿Denegar esta solicitud?',
        confirm: 'Denegar solicitud',
        done: 'Solicitud denegada',
    },
    cancel: {
        action: 'Anular ausencia',
        confirmTitle: '¿Anular esta ausencia?',
        confirm: 'Sí, anularla',
        done: 'Ausencia anulada',
    },
    withdraw: {
        action: 'Retirar solicitud',
        confirmTitle: '¿Retirar esta solicitud?',
        confirmMessage:
            'Se avisará a tu responsable. Puedes volver a pedirla más tarde.',
        confirm: 'Retirar',
        done: 'Solicitud retirada',
    },
}
