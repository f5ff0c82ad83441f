import type { Translations } from '../en'

export const sites: Translations['sites'] = {
    title: 'Sitios y trabajos',
    add: 'Añadir sitio',
    edit: 'Editar sitio',
    saved: 'Sitio guardado',
    summary_one: '{{count}} trabajo · radio de {{radius_m}} m',
    summary_other: '{{count}} trabajos · radio de {{radius_m}} m',
    empty: {
        title: 'Aún no hay sitios',
        description:
            'Añade los lugares de trabajo para que se pueda fichar en ellos.',
    },
    name: 'Nombre del sitio',
    noCentre: 'Elige el punto central',
    coordinates: 'Coordenadas',
    coordinatesHelp: 'Toca el mapa, o escribe o pega coordenadas.',
    invalidCoordinates:
        'Toca el mapa o escribe una latitud y una longitud, como 40.4168, -3.7038.',
    useMyLocation: 'Usar mi ubicación',
    locationBlocked: 'Activa la ubicación precisa para usar tu posición.',
    locationNotFound:
        'No se encontró tu ubicación. Prueba al aire libre o toca el mapa.',
    radius: 'Radio',
    decreaseRadius: 'Reducir el círculo',
    increaseRadius: 'Ampliar el círculo',
    managers: 'Responsables',
    managersHelp:
        'Reciben las alertas del sitio. Si no eliges a nadie, las reciben todos los administradores.',
    allAdmins: 'Todos los administradores',
    form: 'Formulario de entrada',
    noForm: 'Sin formulario',
    documents: 'Documentos',
    archivedNotice: 'Este sitio está archivado.',
    archiveMessage:
        'No se podrá elegir para nuevos turnos ni trabajos. Los turnos ya programados y las horas anteriores se conservan.',
    jobs: {
        title: 'Trabajos y tareas',
        add: 'Añadir trabajo',
        edit: 'Editar trabajo',
        name: 'Nombre del trabajo',
        empty: 'Añade un trabajo para que se pueda fichar aquí sin turno.',
        archiveMessage:
            'No se podrá elegir al fichar. Las horas anteriores se conservan.',
    },
    tasks: {
        add: 'Añadir tarea',
        addTo: 'Añadir tarea a {{name}}',
        edit: 'Editar tarea',
        name: 'Nombre de la tarea',
    },
    archive: {
        status: 'Archivado',
        action: 'Archivar',
        restore: 'Restaurar',
        title: '¿Archivar {{name}}?',
        archived: 'Se archivó {{name}}',
        restored: 'Se restauró {{name}}',
    },
}
