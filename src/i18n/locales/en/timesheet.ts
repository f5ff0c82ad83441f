export const timesheet = {
    title: 'Timesheet',
    total: 'Total',
    approved: 'Approved',
    waiting: 'Waiting',
    thisWeek: 'This week',
    people: 'By person',
    unsent: 'Saved on this phone',
    chartDay: '{{date}}: {{total}} in total, {{approved}} approved',
    chartHours: '{{hours}} h',
    emptyTitle: {
        day: 'No hours on this day',
        week: 'No hours this week',
    },
    myEmptyDescription:
        'Your hours appear here when you clock in. If you worked and could not clock in, add them.',
    addMissingHours: 'Add missing hours',
    allApproved: 'All approved',
    statusCount: {
        open_one: '{{count}} in progress',
        open_other: '{{count}} in progress',
        submitted_one: '{{count}} waiting',
        submitted_other: '{{count}} waiting',
        rejected_one: '{{count}} rejected',
        rejected_other: '{{count}} rejected',
    },
    export: {
        title: 'Payroll export',
        from: 'From',
        to: 'To',
        endBeforeStart: 'This cannot be before the first date.',
        periods: {
            thisWeek: 'This week',
            lastWeek: 'Last week',
            lastTwoWeeks: 'Last 2 weeks',
            thisMonth: 'This month',
            lastMonth: 'Last month',
        },
        notApproved_one:
            '{{count}} entry in these dates is not approved: {{statusCounts}}',
        notApproved_other:
            '{{count}} entries in these dates are not approved: {{statusCounts}}',
        review: 'Review',
        entries: 'Entries in the file',
        paidHours: 'Paid hours',
        groupBy: 'One row for each',
        groupings: {
            entry: 'Entry',
            employee: 'Person',
            job: 'Site and job',
        },
        includeWaiting: 'Include waiting entries',
        includeWaitingHint:
            'Rejected entries and entries in progress are never exported.',
        share: 'Share CSV',
    },
}
