import type { Translations } from '../en'

export const licences: Translations['licences'] = {
    title: 'Licencias',
    add: 'Añadir licencia',
    edit: 'Editar licencia',
    saved: 'Licencia guardada',
    delete: 'Eliminar licencia',
    deleteTitle: '¿Eliminar esta licencia?',
    deleteMessage: 'Desaparecerá del perfil y no habrá más recordatorios.',
    deleted: 'Licencia eliminada',
    statuses: {
        valid: 'Vigente',
        expiring: 'Por vencer',
        expired: 'Vencida',
    },
    expiresOn: 'Vence el {{date}}',
    expiredOn: 'Venció el {{date}}',
    expiredCount_one: '{{count}} vencida',
    expiredCount_other: '{{count}} vencidas',
    expiringCount_one: '{{count}} por vencer',
    expiringCount_other: '{{count}} por vencer',
    empty: {
        title: 'No hay licencias',
        description:
            'Añade licencias y certificados para recibir una notificación antes de que venzan.',
        askManager:
            'Los administradores añaden aquí las licencias y los certificados.',
        filtered:
            'Ninguna tiene este estado. Quita el filtro para verlas todas.',
    },
    name: 'Licencia o certificado',
    number: 'Número (opcional)',
    expiryDate: 'Fecha de vencimiento',
    expiryHelp:
        'Se avisa al titular y a los administradores 30 días antes, 7 días antes y el mismo día.',
    scan: 'Copia (opcional)',
    scanHelp: 'Solo la ven el titular y los administradores.',
    scanOf: 'Copia de {{title}}',
    viewScan: 'Ver copia',
    removeScan: 'Quitar copia',
    chooseFile: 'Elegir archivo',
}
