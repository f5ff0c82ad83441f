import type { Translations } from '../en'

export const reminders: Translations['reminders'] = {
    taskCount_one: '{{count}} tarea por hacer',
    taskCount_other: '{{count}} tareas por hacer',
    turnOn: 'Activar',
    openSettings: 'Abrir ajustes',
    allowAlarms: 'Permitir alarmas',
    employeeReason:
        'Deja que este teléfono te recuerde turnos y tareas, incluso sin señal.',
    adminReason:
        'Recibe alertas y recordatorios como notificaciones en este teléfono.',
    onPhone: 'En este teléfono, incluso sin señal.',
    inexact:
        'En este teléfono, pero pueden llegar tarde hasta que permitas las alarmas.',
    shiftCopies: {
        smsAndEmail:
            'En este teléfono. Los de turno llegan también por SMS y correo.',
        sms: 'En este teléfono. Los de turno llegan también por SMS.',
        email: 'En este teléfono. Los de turno llegan también por correo.',
    },
    fallback: {
        smsAndEmail:
            'Por SMS y correo, porque las notificaciones están desactivadas.',
        sms: 'Por SMS, porque las notificaciones están desactivadas.',
        email: 'Por correo, porque las notificaciones están desactivadas.',
        none: 'No recibes recordatorios mientras las notificaciones estén desactivadas.',
    },
}
