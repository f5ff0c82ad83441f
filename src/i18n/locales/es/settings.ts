import type { Translations } from '../en'

export const settings: Translations['settings'] = {
    sameAsPhone: 'Igual que el teléfono',
    language: 'Idioma',
    languageName: 'Español',
    appearance: {
        title: 'Apariencia',
        light: 'Claro',
        dark: 'Oscuro',
        wallpaper: 'Usar los colores del fondo de pantalla',
        wallpaperHint: 'Los colores de estado no cambian',
    },
    reminders: {
        title: 'Recordatorios',
        delivery: 'Cómo llegan',
    },
    permissions: {
        title: 'Permisos',
        granted: 'Permitida',
        approximate:
            'Solo aproximada. Para fichar hace falta la ubicación precisa.',
        servicesOff: 'Desactivada en este teléfono. La necesitas para fichar.',
        camera: {
            title: 'Cámara',
            missing: 'No permitida. La necesitas para tu foto al fichar.',
        },
        location: {
            title: 'Ubicación',
            missing: 'No permitida. La necesitas para fichar.',
        },
        backgroundLocation: {
            title: 'Ubicación con la app cerrada',
            missing:
                'Opcional. Muestra que estás en el sitio aunque el teléfono cierre Shiftpin mientras trabajas.',
        },
    },
    about: 'Acerca de',
    privacyHint: 'Qué se recoge y quién lo ve',
    openSourceLicences: 'Licencias de código abierto',
    noLicenceText: 'Este software se usa bajo la licencia {{licence}}.',
    version: 'Versión',
}
