import type { Translations } from '../en'

export const home: Translations['home'] = {
    incident: 'Incidente',
    dailyReport: 'Informe diario',
    chooseAnotherJob: 'Elegir otro trabajo',
    openToFinish: 'Abre Shiftpin para terminar.',
    status: {
        clockedOut: 'Sin fichar',
        clockedIn: 'Trabajando',
        onBreak: 'En descanso',
        inside: 'En el sitio',
        outside: 'Fuera del sitio',
    },
    shift: {
        started: 'Tu turno ya empezó',
        startsIn: 'Próximo turno · en {{minutes}} min',
        today: 'Próximo turno · hoy',
        tomorrow: 'Próximo turno · mañana',
        onDate: 'Próximo turno · {{date}}',
        none: 'Sin turnos programados',
        noneHint: 'Aun así puedes fichar en un trabajo.',
        progress: 'Progreso del turno',
    },
    caption: {
        shift: 'Desde {{start}} · termina {{end}}',
        job: 'Desde {{start}}',
        break: 'Descanso no pagado desde {{start}}',
    },
    timer: {
        work: 'Trabajado: {{duration}}',
        break: 'En descanso: {{duration}}',
    },
    activity: {
        startBreak: 'Descansar',
        endBreak: 'Terminar descanso',
        switchTask: 'Cambiar tarea',
        breakStarted: 'Descanso iniciado',
        breakEnded: 'Descanso terminado',
        taskSwitched: 'Cambiaste a {{task}}',
    },
    in: {
        button: 'Fichar entrada',
        title: 'Fichar entrada',
        takePhoto: 'Tómate una foto para fichar la entrada',
        outsideExplanation:
            'Aún no has fichado la entrada. Si fichas aquí, tu responsable sabrá dónde estabas.',
        anyway: 'Fichar entrada igualmente',
        unsaved: 'Aún no has fichado la entrada',
        confirmed: 'Entrada fichada',
        saveFailed:
            'No se fichó la entrada. Comprueba que tu teléfono tiene espacio libre y repite la foto.',
    },
    out: {
        button: 'Fichar salida',
        title: 'Fichar salida',
        takePhoto: 'Tómate una foto para fichar la salida',
        outsideExplanation:
            'Aún no has fichado la salida. Si fichas aquí, tu responsable sabrá dónde estabas.',
        anyway: 'Fichar salida igualmente',
        unsaved: 'Aún no has fichado la salida',
        confirmed: 'Salida fichada',
        saveFailed:
            'No se fichó la salida. Comprueba que tu teléfono tiene espacio libre y repite la foto.',
    },
    target: {
        title: 'Elige tu trabajo',
        shifts: 'Tus turnos',
        jobs: 'Trabajos',
        taskTitle: 'Elige una tarea',
        noTask: 'Ninguna tarea en concreto',
        emptyTitle: 'No hay trabajos',
        emptyDescription:
            'Necesitas un turno o un trabajo para fichar. Pide a tu responsable que añada uno.',
    },
    location: {
        searching: 'Buscando tu ubicación…',
        missing: 'Sin ubicación · tu responsable lo revisará',
        found: 'Ubicación encontrada · margen de {{accuracy}}',
        inside: 'En {{site}} · margen de {{accuracy}}',
        outside: 'Fuera de {{site}} · a {{distance}}',
    },
    camera: {
        waitingForLocation:
            'Foto tomada. Esperando tu ubicación hasta 20 segundos…',
        saving: 'Guardando…',
        failed: 'La cámara no se inició. Cierra otras apps que la usen.',
    },
    outside: {
        title: 'Estás fuera del sitio',
        distance: 'A unos {{distance}} de {{site}}',
        you: 'Tú',
        note: 'Añade una nota (opcional)',
        checkAgain: 'Volver a comprobar mi ubicación',
    },
    form: {
        explanation:
            'Aún no has fichado la entrada. Cuando respondas, tu tiempo contará desde el {{time}}.',
        submit: 'Terminar de fichar',
        leaveMessage: 'Si sales ahora, tu tiempo no se contará.',
        leave: 'Salir igualmente',
        stay: 'Seguir respondiendo',
    },
    confirmation: {
        photo: 'Tu foto',
        worked: 'Trabajaste {{duration}}',
        saved: 'Guardado en este teléfono · por enviar',
        sent: 'Enviado a tu empresa',
        refused: 'No se aceptó. {{reason}}',
    },
    finishTime: {
        title: '¿Cuándo terminaste?',
        prompt: '¿Cuándo terminaste? Tu jornada sigue abierta desde el {{start}}.',
        answer: 'Indicar',
        explanation:
            'Fichaste la entrada en {{site}} el {{start}} y no has fichado la salida.',
        date: 'Fecha de fin',
        time: 'Hora de fin',
        reason: 'Motivo',
        reasonHint: 'Tu responsable lo verá junto a tus horas.',
        outOfRange: 'Elige una hora entre tu entrada y ahora.',
        submit: 'Continuar',
        finishingNow: 'Estoy terminando ahora',
    },
    blocked: {
        cameraDenied: {
            title: 'Sin acceso a la cámara',
            description:
                'Tu empresa necesita una foto cada vez que fichas. Permite a Shiftpin usar la cámara en los ajustes del teléfono.',
        },
        locationDenied: {
            title: 'Sin acceso a la ubicación',
            description:
                'Tu empresa necesita tu ubicación cada vez que fichas. Permite a Shiftpin usar la ubicación en los ajustes del teléfono.',
        },
        approximate: {
            title: 'La ubicación precisa está desactivada',
            description:
                'Una ubicación aproximada no demuestra que estás en el sitio. Activa la ubicación precisa para Shiftpin en los ajustes del teléfono.',
        },
        servicesOff: {
            title: 'La ubicación está desactivada',
            description:
                'Tu empresa necesita tu ubicación cada vez que fichas. Activa la ubicación en los ajustes del teléfono.',
        },
    },
}
