import type { Translations } from '../en'

export const dashboard: Translations['dashboard'] = {
    live: 'En vivo',
    updatedAt: 'A las {{time}}',
    statuses: {
        working: 'Trabajando',
        late: 'Con retraso',
        absent: 'Faltas',
        early_leave: 'Salió antes',
        not_arrived: 'Sin llegar',
        on_leave: 'Con ausencia aprobada',
    },
    counts: {
        not_arrived: '{{total}} sin llegar',
        on_leave: '{{total}} con ausencia',
    },
    details: {
        working: 'Entrada: {{time}}',
        late: '{{duration}} tarde · entrada: {{time}}',
        absent: 'No fichó la entrada',
        early_leave: '{{duration}} antes · salida: {{time}}',
        not_arrived: 'Debía llegar hace {{duration}}',
        on_leave: 'Hasta el {{date}}',
    },
    call: 'Llamar a {{name}}',
    callFailed: 'Este teléfono no pudo llamar al {{mobile}}.',
    empty: {
        working: 'Nadie está trabajando ahora',
        late: 'Hoy nadie llegó tarde',
        absent: 'Hoy no falta nadie',
        early_leave: 'Hoy nadie salió antes',
        not_arrived: 'No se espera a nadie',
        on_leave: 'Hoy nadie tiene una ausencia aprobada',
        description: 'Esta lista se actualiza sola durante el día.',
    },
    review: {
        title: 'Por revisar',
        timeEntries_one: '{{count}} registro',
        timeEntries_other: '{{count}} registros',
        flagCounts: '{{unflagged}} sin avisos · {{flagged}} con avisos',
        refusedEvents_one: '{{count}} entrada rechazada',
        refusedEvents_other: '{{count}} entradas rechazadas',
        leaveRequests_one: '{{count}} solicitud de ausencia',
        leaveRequests_other: '{{count}} solicitudes de ausencia',
        empty: 'Nada por revisar',
    },
    system: {
        workerStopped:
            'Los recordatorios, las alertas de fichaje, los SMS y los correos se han detenido. Pide a quien administra tu servidor de Shiftpin que reinicie su proceso en segundo plano.',
        failingEmails_one:
            'Aún no se pudo enviar {{count}} correo. Pide a quien administra tu servidor que revise los ajustes de correo.',
        failingEmails_other:
            'Aún no se pudieron enviar {{count}} correos. Pide a quien administra tu servidor que revise los ajustes de correo.',
        failingTexts_one:
            'Aún no se pudo enviar {{count}} SMS. Pide a quien administra tu servidor que revise los ajustes de SMS.',
        failingTexts_other:
            'Aún no se pudieron enviar {{count}} SMS. Pide a quien administra tu servidor que revise los ajustes de SMS.',
    },
}
