export const incidents = {
    title: 'Incidents',
    detailTitle: 'Incident',
    queueTitle: 'Incident report',
    report: 'Report incident',
    send: 'Send report',
    saved: 'Incident report saved.',
    date: 'Date',
    time: 'Time',
    description: 'What happened',
    descriptionHint: 'Say who was involved, where, and what was done.',
    futureTime: 'This is in the future.',
    highSeverityHint:
        'Managers who miss the notification get a text and an email.',
    reportedBy: 'Reported this',
    statusChangedBy: '{{name}} · {{time}}',
    statusChanged: 'Status changed to {{status}}.',
    waitingToSend: 'Waiting to send',
    severity: {
        label: 'Severity',
        all: 'Any severity',
        low: 'Low',
        medium: 'Medium',
        high: 'High',
    },
    severityLabels: {
        low: 'Low severity',
        medium: 'Medium severity',
        high: 'High severity',
    },
    status: {
        label: 'Status',
        all: 'Any status',
        open: 'Open',
        investigating: 'Investigating',
        closed: 'Closed',
    },
    empty: {
        title: 'No incidents',
        description:
            'Report an injury, damage or a near miss here, with or without signal.',
    },
    noMatches: {
        title: 'No matching incidents',
        description: 'Try another site, status or severity.',
        action: 'Clear filters',
    },
}
