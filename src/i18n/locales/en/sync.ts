export const sync = {
    title: 'Saved on this phone',
    view: 'View',
    sendNow: 'Send now',
    addByHand: 'Add hours by hand',
    checkHours: 'Check my hours',
    stillClockedIn:
        'You are still clocked in. Retry, or clock out again and then correct your finish time.',
    refused: {
        in: 'Your clock-in was not accepted',
        out: 'Your clock-out was not accepted',
    },
    share: 'Share as text',
    shareHeading: 'Not yet sent from Shiftpin: {{name}}, {{company}}',
    finishedAt: 'Finished {{time}}',
    status: {
        synced: 'Everything is sent',
        offline: 'No signal',
        pending_one: '{{count}} item waiting to send',
        pending_other: '{{count}} items waiting to send',
        failed_one: '{{count}} item was not accepted',
        failed_other: '{{count}} items were not accepted',
    },
    banner: {
        offline: 'No signal. Working offline.',
        offlineItems_one: 'No signal. {{count}} item saved on this phone.',
        offlineItems_other: 'No signal. {{count}} items saved on this phone.',
    },
    sections: { failed: 'Not accepted', pending: 'Waiting to send' },
    pendingHint:
        'These are safe on this phone. They send automatically when you have signal.',
    unreadable_one:
        '{{count}} saved item could not be read. It is still on this phone. Update the app, and tell your manager.',
    unreadable_other:
        '{{count}} saved items could not be read. They are still on this phone. Update the app, and tell your manager.',
    emptyHint:
        'What you do without signal waits here, and is sent by itself when signal returns.',
    sent: 'Sent.',
    stillUnsent_one:
        '{{count}} item could not be sent. It is still on this phone.',
    stillUnsent_other:
        '{{count}} items could not be sent. They are still on this phone.',
    discardDialog: {
        title: 'Discard this item?',
        message:
            '“{{title}}” will be deleted from this phone and never sent. This cannot be undone.',
    },
    items: {
        in: 'Clocked in',
        out: 'Clocked out',
        breakStarted: 'Started a break',
        breakEnded: 'Ended a break',
        taskSwitched: 'Switched task',
        location: 'Location check',
        locations_one: '{{count}} location check',
        locations_other: '{{count}} location checks',
    },
    errors: {
        unreachable:
            'Cannot reach the server. Check your signal and try again.',
        server: 'The server has a problem. Try again in a moment.',
        unexpected:
            'Something went wrong. Check that your phone has free space, then try again.',
        tooLarge:
            'This is too large for your company’s server. Tell your manager.',
        blocked:
            'The network or your company’s server blocked this (error {{status}}). Try again, or tell your manager.',
        missingFile: 'Its photo or file is no longer on this phone.',
    },
}
