import type { Translations } from '../en'

export const documents: Translations['documents'] = {
    title: 'Documentos',
    fileCount_zero: 'Sin archivos',
    fileCount_one: '{{count}} archivo',
    fileCount_other: '{{count}} archivos',
    cachedCount: '{{cachedCount}} de {{fileCount}} en este teléfono',
    cached: 'En este teléfono',
    notCached: 'Sin descargar',
    saveAll: 'Guardar todo en el teléfono',
    saving: 'Guardando…',
    saved: 'Todos los archivos están ya en este teléfono.',
    offlineHint: 'Los archivos guardados se abren sin señal.',
    add: 'Añadir archivo',
    added: 'Se añadió {{title}}.',
    tooLarge: 'Este archivo es demasiado grande. El límite es {{limit}} MB.',
    remove: 'Quitar {{title}}',
    removeTitle: '¿Quitar este archivo?',
    removeMessage: '{{title}} ya no estará disponible para nadie.',
    removed: 'Se quitó {{title}}.',
    noSites: {
        title: 'Aún no hay sitios',
        description:
            'Los planos, permisos e instrucciones se guardan en cada sitio.',
        action: 'Añadir un sitio',
    },
    empty: {
        title: 'Este sitio no tiene archivos',
        admin: 'Añade planos, permisos e instrucciones: PDF, fotos, texto o archivos de Office.',
        employee: 'Aquí aparecerán los archivos que añada tu responsable.',
    },
    viewer: {
        failedTitle: 'Este archivo no se puede mostrar aquí',
        failedDescription: 'Puede que otra app de tu teléfono lo abra.',
        openElsewhere: 'Abrir en otra app',
    },
}
