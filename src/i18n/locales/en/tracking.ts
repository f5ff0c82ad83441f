export const tracking = {
    active: 'Your location is shared until you clock out.',
    paused: 'Your location is not shared during your break.',
    otherPhone: 'Only the phone you clocked in on shares your location.',
    serviceTitle: 'You are clocked in',
    problems: {
        undetermined: 'Allow location to show that you are on site.',
        denied: 'Location is not allowed, so you cannot show that you are on site.',
        approximate: 'Turn on precise location to show that you are on site.',
        servicesOff:
            'Location is switched off, so you cannot show that you are on site.',
        startFailed: 'Location sharing did not start. Your time still counts.',
    },
    remedies: {
        allow: 'Allow',
        openSettings: 'Settings',
        turnOn: 'Turn on',
        retry: 'Retry',
        useThisPhone: 'Use this one',
    },
    leftSite: {
        title: 'You have left {{site}}',
        body: 'You are still clocked in, and your manager will be told. Go back, start a break or clock out.',
    },
    disclosure: {
        title: 'How Shiftpin uses your location',
        what: {
            title: 'To check that you are on site',
            body: 'Shiftpin collects your precise location when you clock in or out, and every 5 minutes in between, even when the app is closed or not in use.',
        },
        when: {
            title: 'Only while you work',
            body: 'It stops on your breaks, and when you clock out or sign out.',
        },
        who: {
            title: 'Only for your managers',
            body: 'They see it on your time entry, and are told if you leave the site.',
        },
        accept: 'Agree and continue',
        decline: 'Not now',
    },
    quickAction: {
        in: 'Clock in',
        out: 'Clock out',
    },
    map: {
        geofence: '{{coordinates}} · {{radius_m}} m radius',
        unavailable: 'The map is not available.',
    },
}
