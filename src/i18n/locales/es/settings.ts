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
        notificationsOn: 'Las notificaciones están activadas',
        turnOnNotifications: 'Activar las notificaciones',
        onPhone: 'Los recordatorios llegan a este teléfono, incluso sin señal.',
        onPhoneAndByFallback:
            'Los recordatorios llegan a este teléfono. Los de turnos también llegan por {{channels}}.',
        byFallback:
            'Las notificaciones están desactivadas y los recordatorios llegan por {{channels}}.',
        undeliverable:
            'Las notificaciones están desactivadas y no recibes recordatorios.',
        channels: {
            sms: 'SMS',
            email: 'correo',
            smsAndEmail: 'SMS y correo',
        },
        allowExactAlarms: 'Recibir los recordatorios a tiempo',
        exactAlarmsHint:
            'Permite «Alarmas y recordatorios» o el teléfono podría mostrarlos tarde.',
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
