import type { Translations } from '../en'

export const licences: Translations['licences'] = {
    title: 'Licencias',
    add: 'Añadir licencia',
    edit: 'Editar licencia',
    saved: 'Licencia guardada',
    delete: 'Eliminar licencia',
    deleteTitle: '¿Eliminar esta licencia?',
    deleteMessage: 'Desaparecerá del perfil y no habrá más avisos.',
    deleted: 'Licencia eliminada',
    statuses: {
        valid: 'Vigente',
        expiring: 'Por caducar',
        expired: 'Caducada',
    },
    expiresOn: 'Caduca el {{date}}',
    expiredOn: 'Caducó el {{date}}',
    expiredCount_one: '{{count}} caducada',
    expiredCount_other: '{{count}} caducadas',
    expiringCount_one: '{{count}} por caducar',
    expiringCount_other: '{{count}} por caducar',
    empty: {
        title: 'No hay licencias',
        description:
            'Añade licencias y certificados para recibir un aviso antes de que caduquen.',
        askManager:
            'Los administradores añaden aquí las licencias y los certificados.',
        filtered:
            'Ninguna tiene este estado. Quita el filtro para verlas todas.',
    },
    name: 'Licencia o certificado',
    number: 'Número (opcional)',
    expiryDate: 'Fecha de caducidad',
    expiryHelp:
        'Se avisa al titular y a los administradores 30 días antes, 7 días antes y el mismo día.',
    scan: 'Copia (opcional)',
    scanHelp: 'Solo la ven el titular y los administradores.',
    scanOf: 'Copia de {{title}}',
    viewScan: 'Ver copia',
    removeScan: 'Quitar copia',
    chooseFile: 'Elegir archivo',
}
