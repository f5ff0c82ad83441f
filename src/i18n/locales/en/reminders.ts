export const reminders = {
    taskCount_one: '{{count}} task to do',
    taskCount_other: '{{count}} tasks to do',
    turnOn: 'Turn on',
    openSettings: 'Open settings',
    allowAlarms: 'Allow alarms',
    employeeReason:
        'Let this phone remind you of shifts and tasks, even without signal.',
    adminReason: 'Get alerts and reminders as notifications on this phone.',
    onPhone: 'On this phone, even without signal.',
    inexact: 'On this phone, but they may come late until you allow alarms.',
    shiftCopies: {
        smsAndEmail:
            'On this phone. Shift reminders also come by text message and email.',
        sms: 'On this phone. Shift reminders also come by text message.',
        email: 'On this phone. Shift reminders also come by email.',
    },
    fallback: {
        smsAndEmail:
            'By text message and email, because notifications are off.',
        sms: 'By text message, because notifications are off.',
        email: 'By email, because notifications are off.',
        none: 'You get no reminders while notifications are off.',
    },
}
