import type { Translations } from '../en'

export const schedule: Translations['schedule'] = {
    title: 'Turnos',
    shift: 'Turno',
    addShift: 'Añadir turno',
    editShift: 'Editar turno',
    keepShift: 'Conservar',
    filter: 'Filtrar',
    removeFilters: 'Quitar filtros',
    note: 'Nota',
    duration: 'Dura {{duration}}',
    shiftCount_one: '{{count}} turno',
    shiftCount_other: '{{count}} turnos',
    statuses: {
        draft: 'Borrador',
        published: 'Publicado',
        cancelled: 'Cancelado',
    },
    summary: {
        shifts: 'Turnos',
        hours: 'Horas',
        people: 'Personas',
        daysOff: 'Días libres',
    },
    empty: {
        day: 'No hay turnos este día',
        week: 'No hay turnos esta semana',
        employee:
            'Recibirás una notificación cuando tu responsable publique tus turnos.',
        admin: 'Añade un turno o copia otra semana.',
        filtered: 'Ningún turno coincide con estos filtros.',
    },
    removed: {
        title: 'Este turno ya no está programado',
        description:
            'Se canceló o se sustituyó. Abre Turnos para ver los actuales.',
    },
    warnings: {
        onLeave: 'Ausencia',
        licenceExpired: 'Licencia vencida',
        leaveDetail: '{{name}} tiene una ausencia aprobada: {{dates}}.',
        licenceDetail:
            'La licencia {{title}} de {{name}} no es válida después del {{date}}.',
        ownLeave: 'Tienes una ausencia aprobada durante este turno.',
    },
    reminder: {
        label: 'Recordatorio',
        none: 'Ninguno',
        atStart: 'Al empezar',
        minutes_one: '{{count}} minuto antes',
        minutes_other: '{{count}} minutos antes',
        hours_one: '{{count}} hora antes',
        hours_other: '{{count}} horas antes',
    },
    form: {
        people: 'Personas',
        days: 'Días',
        date: 'Fecha',
        start: 'Inicio',
        end: 'Fin',
        endsNextDay: 'Este turno termina al día siguiente.',
        job: 'Trabajo',
        noJob: 'Ningún trabajo en concreto',
        note: 'Nota (opcional)',
        publishNow: 'Publicar ahora',
        publishHelp:
            'Si no, queda como borrador y solo lo ven los administradores.',
        changeNotice: 'Se avisará a {{name}} de tus cambios.',
        submit_one: 'Guardar turno',
        submit_other: 'Guardar {{count}} turnos',
        draftsAdded_one: '{{count}} borrador añadido',
        draftsAdded_other: '{{count}} borradores añadidos',
        saved: 'Turno guardado',
    },
    publish: {
        action: 'Publicar',
        draftCount_one: '{{count}} borrador esta semana',
        draftCount_other: '{{count}} borradores esta semana',
        confirmTitle_one: '¿Publicar {{count}} turno?',
        confirmTitle_other: '¿Publicar {{count}} turnos?',
        confirmMessage_one:
            '{{count}} persona recibirá una notificación para la semana {{week}}.',
        confirmMessage_other:
            '{{count}} personas recibirán una notificación cada una para la semana {{week}}.',
        done_one: '{{count}} turno publicado',
        done_other: '{{count}} turnos publicados',
    },
    copy: {
        title: 'Copiar semana',
        previousWeek: 'Copiar la semana anterior',
        description: 'Las copias son borradores hasta que las publiques.',
        source: 'Semana de origen',
        target: 'Semana de destino',
        action: 'Copiar turnos',
        filtered: 'Solo se copian los turnos que coinciden con tus filtros.',
        sameWeek: 'Elige otra semana.',
        emptySource: 'Esta semana no tiene turnos que copiar.',
        done_one: '{{count}} turno copiado como borrador',
        done_other: '{{count}} turnos copiados como borradores',
        skipped_one: '{{count}} turno omitido',
        skipped_other: '{{count}} turnos omitidos',
        reasons: {
            overlap: 'Ya tiene un turno a esa hora',
            inactive_employee: 'Ya no trabaja aquí',
            archived_site: 'El sitio está archivado',
            invalid_duration:
                'El cambio de hora lo hace demasiado largo o corto',
        },
    },
    reassign: {
        action: 'Reasignar',
        title: 'Asignar este turno a',
        done: 'Turno asignado a {{name}}',
    },
    deleteDraft: {
        action: 'Eliminar borrador',
        confirmTitle: '¿Eliminar este borrador?',
        confirmMessage:
            '{{name}} no lo ha visto y no recibirá ninguna notificación.',
        done: 'Borrador eliminado',
    },
    cancelShift: {
        action: 'Cancelar turno',
        confirmTitle: '¿Cancelar este turno?',
        confirmMessage: 'Se avisará a {{name}} de la cancelación.',
        done: 'Turno cancelado',
    },
}
