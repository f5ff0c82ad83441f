export const settings = {
    sameAsPhone: 'Same as phone',
    language: 'Language',
    languageName: 'English',
    appearance: {
        title: 'Appearance',
        light: 'Light',
        dark: 'Dark',
        wallpaper: 'Use wallpaper colours',
        wallpaperHint: 'Status colours stay the same',
    },
    reminders: {
        title: 'Reminders',
        notificationsOn: 'Notifications are on',
        turnOnNotifications: 'Turn on notifications',
        onPhone: 'Reminders arrive on this phone, even with no signal.',
        onPhoneAndByFallback:
            'Reminders arrive on this phone. Shift reminders also come by {{channels}}.',
        byFallback:
            'Notifications are off, so reminders arrive by {{channels}}.',
        undeliverable: 'Notifications are off, so you get no reminders.',
        channels: {
            sms: 'text message',
            email: 'email',
            smsAndEmail: 'text message and email',
        },
        allowExactAlarms: 'Get reminders on time',
        exactAlarmsHint:
            'Allow “Alarms and reminders”, or your phone may show them late.',
    },
    permissions: {
        title: 'Permissions',
        granted: 'Allowed',
        approximate: 'Approximate only. Clocking needs precise location.',
        servicesOff: 'Switched off on this phone. You need it to clock in.',
        camera: {
            title: 'Camera',
            missing: 'Not allowed. You need it for your clock-in photo.',
        },
        location: {
            title: 'Location',
            missing: 'Not allowed. You need it to clock in.',
        },
        backgroundLocation: {
            title: 'Location when the app is closed',
            missing:
                'Optional. Shows you are on site even if your phone closes Shiftpin during work.',
        },
    },
    about: 'About',
    privacyHint: 'What is collected, and who sees it',
    openSourceLicences: 'Open-source licences',
    noLicenceText: 'This software is used under the {{licence}} licence.',
    version: 'Version',
}
