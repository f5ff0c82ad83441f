import type { Translations } from '../en'

export const timesheet: Translations['timesheet'] = {
    title: 'Horas',
    total: 'Total',
    approved: 'Aprobadas',
    waiting: 'Pendientes',
    thisWeek: 'Esta semana',
    people: 'Por persona',
    unsent: 'Guardado en este teléfono',
    chartDay: '{{date}}: {{total}} en total, {{approved}} aprobadas',
    chartHours: '{{hours}} h',
    emptyTitle: {
        day: 'No hay horas este día',
        week: 'No hay horas esta semana',
    },
    myEmptyDescription:
        'Tus horas aparecen aquí cuando fichas. Si trabajaste y no pudiste fichar, añádelas.',
    addMissingHours: 'Añadir horas que faltan',
    allApproved: 'Todo aprobado',
    statusCount: {
        open_one: '{{count}} en curso',
        open_other: '{{count}} en curso',
        submitted_one: '{{count}} pendiente',
        submitted_other: '{{count}} pendientes',
        rejected_one: '{{count}} rechazado',
        rejected_other: '{{count}} rechazados',
    },
    export: {
        title: 'Exportar a nómina',
        from: 'Desde',
        to: 'Hasta',
        endBeforeStart: 'No puede ser anterior a la primera fecha.',
        periods: {
            thisWeek: 'Esta semana',
            lastWeek: 'Semana pasada',
            lastTwoWeeks: 'Últimas 2 semanas',
            thisMonth: 'Este mes',
            lastMonth: 'Mes pasado',
        },
        notApproved_one:
            '{{count}} registro de estas fechas no está aprobado: {{statusCounts}}',
        notApproved_other:
            '{{count}} registros de estas fechas no están aprobados: {{statusCounts}}',
        review: 'Revisar',
        entries: 'Registros incluidos',
        paidHours: 'Horas pagadas',
        groupBy: 'Una fila por',
        groupings: {
            entry: 'Registro',
            employee: 'Persona',
            job: 'Sitio y trabajo',
        },
        includeWaiting: 'Incluir los pendientes',
        includeWaitingHint:
            'Los registros rechazados o en curso nunca se exportan.',
        share: 'Compartir CSV',
    },
}
