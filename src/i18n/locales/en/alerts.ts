export const alerts = {
    title: 'Alerts',
    unreadButton_one: 'Alerts, {{count}} unread',
    unreadButton_other: 'Alerts, {{count}} unread',
    new: 'New',
    unread: 'Unread',
    resolved: 'Resolved',
    markAllRead: 'Mark all as read',
    markedAllRead: 'All alerts marked as read',
    kind: 'Type',
    allKinds: 'All types',
    kinds: {
        missed_clock: 'Missed clocking',
        outside_fence: 'Clocked off site',
        left_site: 'Left the site',
    },
    messages: {
        clockedInOffSite: '{{name}} clocked in off site',
        clockedOutOffSite: '{{name}} clocked out off site',
        leftSite: '{{name}} left the site',
        missedClockIn: '{{name}} missed clock-in',
        missedClockOut: '{{name}} missed clock-out',
    },
    distanceFromSite: '{{distance}} from {{site}}',
    empty: {
        title: 'No alerts',
        description:
            'You will be told here when someone misses a clock-in, clocks in or out off site, or leaves the site.',
        filtered: 'Nothing matches these filters.',
    },
}
