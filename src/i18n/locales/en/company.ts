export const company = {
    title: 'Company',
    saved: 'Setting saved',
    general: 'General',
    shifts: 'Shifts',
    reminders: 'Reminders',
    name: 'Company name',
    rename: 'Rename company',
    timezone: 'Time zone',
    timezoneChange: {
        title: 'Change to {{timezone}}?',
        message:
            'Everyone will see times in the new time zone, so check the shifts already on the schedule. Hours worked do not change.',
        action: 'Change',
    },
    firstWeekday: 'First day of the week',
    lateGrace: 'Grace before someone is late',
    graceMinutes_one: '{{count}} minute',
    graceMinutes_other: '{{count}} minutes',
    alwaysSendReminders: 'Always text and email shift reminders',
    alwaysSendRemindersHelp:
        'When off, they are sent only if a notification can’t reach the phone.',
    emailNotConfigured:
        'Your server can’t send email yet, so there are no invitations, password codes or email reminders. Ask whoever runs it.',
    smsNotConfigured:
        'Your server can’t send text messages yet. Ask whoever runs it.',
    firstRun: {
        title: 'Set up your company',
        progress: '{{doneCount}} of {{stepCount}} steps done',
        site: {
            title: 'Add a site',
            description: 'Mark where people clock in',
        },
        people: {
            title: 'Add people',
            description: 'One by one, or from a spreadsheet',
        },
        shift: {
            title: 'Publish a shift',
            description: 'It appears on their phone',
        },
    },
}
