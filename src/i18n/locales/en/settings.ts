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
        delivery: 'How they arrive',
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
