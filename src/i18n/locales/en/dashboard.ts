export const dashboard = {
    live: 'Live',
    updatedAt: 'At {{time}}',
    statuses: {
        working: 'Working',
        late: 'Late',
        absent: 'Absent',
        early_leave: 'Early leave',
        not_arrived: 'Not in yet',
        on_leave: 'On leave',
    },
    counts: {
        not_arrived: '{{total}} not in yet',
        on_leave: '{{total}} on leave',
    },
    details: {
        working: 'Since {{time}}',
        late: '{{duration}} late · in at {{time}}',
        absent: 'Did not clock in',
        early_leave: '{{duration}} early · out at {{time}}',
        not_arrived: 'Due {{duration}} ago',
        on_leave: 'Until {{date}}',
    },
    call: 'Call {{name}}',
    callFailed: 'This phone could not start a call to {{mobile}}.',
    empty: {
        working: 'Nobody is clocked in',
        late: 'Nobody was late today',
        absent: 'Nobody is absent today',
        early_leave: 'Nobody left early today',
        not_arrived: 'Nobody is overdue',
        on_leave: 'Nobody is on leave today',
        description: 'This list updates by itself through the day.',
    },
    review: {
        title: 'To review',
        timeEntries_one: '{{count}} time entry',
        timeEntries_other: '{{count}} time entries',
        flagCounts: '{{unflagged}} clean · {{flagged}} flagged',
        refusedEvents_one: '{{count}} refused clock-in',
        refusedEvents_other: '{{count}} refused clock-ins',
        leaveRequests_one: '{{count}} leave request',
        leaveRequests_other: '{{count}} leave requests',
        empty: 'Nothing to review',
    },
    system: {
        workerStopped:
            'Reminders, missed clock-in alerts, texts and emails have stopped. Ask whoever runs your Shiftpin server to restart its background worker.',
        failingEmails_one:
            '{{count}} email could not be sent yet. Ask whoever runs your server to check its email settings.',
        failingEmails_other:
            '{{count}} emails could not be sent yet. Ask whoever runs your server to check its email settings.',
        failingTexts_one:
            '{{count}} text could not be sent yet. Ask whoever runs your server to check its text message settings.',
        failingTexts_other:
            '{{count}} texts could not be sent yet. Ask whoever runs your server to check its text message settings.',
    },
}
