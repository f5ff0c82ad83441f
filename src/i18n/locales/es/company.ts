import type { Translations } from '../en'

export const company: Translations['company'] = {
    title: 'Empresa',
    saved: 'Ajuste guardado',
    general: 'General',
    shifts: 'Turnos',
    reminders: 'Recordatorios',
    name: 'Nombre de la empresa',
    rename: 'Cambiar el nombre',
    timezone: 'Zona horaria',
    timezoneChange: {
        title: '¿Cambiar a {{timezone}}?',
        message:
            'Todos verán las horas en la nueva zona horaria, así que revisa los turnos ya programados. Las horas trabajadas no cambian.',
        action: 'Cambiar',
    },
    firstWeekday: 'Primer día de la semana',
    lateGrace: 'Margen antes de contar un retraso',
    graceMinutes_one: '{{count}} minuto',
    graceMinutes_other: '{{count}} minutos',
    alwaysSendReminders:
        'Enviar siempre los recordatorios de turno por SMS y correo',
    alwaysSendRemindersHelp:
        'Si está desactivado, solo se envían cuando la notificación no llega al teléfono.',
    emailNotConfigured:
        'Tu servidor aún no puede enviar correo: no habrá invitaciones, códigos ni recordatorios por correo. Avisa a quien lo administra.',
    smsNotConfigured:
        'Tu servidor aún no puede enviar SMS. Avisa a quien lo administra.',
    firstRun: {
        title: 'Configura tu empresa',
        progress: '{{doneCount}} de {{stepCount}} pasos hechos',
        site: {
            title: 'Añade un sitio',
            description: 'Marca dónde se ficha',
        },
        people: {
            title: 'Añade personas',
            description: 'Una a una o desde una hoja de cálculo',
        },
        shift: {
            title: 'Publica un turno',
            description: 'Aparecerá en su teléfono',
        },
    },
}
