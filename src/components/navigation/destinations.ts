import type { Translations } from '../../i18n/locales/en'

interface Destination {
    readonly labelKey: Exclude<
        keyof Translations['navigation'],
        'notFound' | 'crash'
    >
    readonly icon: string
}

export interface DrawerDestination extends Destination {
    readonly href: string
}

const SITE_DESTINATIONS: DrawerDestination[] = [
    {
        href: '/daily-reports',
        labelKey: 'dailyReports',
        icon: 'file-document-edit-outline',
    },
    { href: '/incidents', labelKey: 'incidents', icon: 'alert-outline' },
    {
        href: '/site-documents',
        labelKey: 'siteDocuments',
        icon: 'file-document-multiple-outline',
    },
    { href: '/leave', labelKey: 'leave', icon: 'beach' },
]

const ACCOUNT_DESTINATIONS: DrawerDestination[] = [
    { href: '/profile', labelKey: 'profile', icon: 'account-circle-outline' },
    { href: '/settings', labelKey: 'settings', icon: 'cog-outline' },
]

const EMPLOYEE_SECTIONS: Record<string, DrawerDestination[]> = {
    site: [
        ...SITE_DESTINATIONS,
        { href: '/employees', labelKey: 'team', icon: 'account-group-outline' },
    ],
    account: ACCOUNT_DESTINATIONS,
}

const ADMIN_SECTIONS: Record<string, DrawerDestination[]> = {
    site: [
        { href: '/my-clock', labelKey: 'myClock', icon: 'clock-outline' },
        { href: '/alerts', labelKey: 'alerts', icon: 'bell-outline' },
        ...SITE_DESTINATIONS,
    ],
    company: [
        {
            href: '/employees',
            labelKey: 'employees',
            icon: 'account-group-outline',
        },
        {
            href: '/sites',
            labelKey: 'sites',
            icon: 'map-marker-radius-outline',
        },
        { href: '/forms', labelKey: 'forms', icon: 'form-select' },
        { href: '/company', labelKey: 'company', icon: 'domain' },
    ],
    account: ACCOUNT_DESTINATIONS,
}

export function getDrawerSections(
    isAdmin: boolean,
): Record<string, DrawerDestination[]> {
    return isAdmin ? ADMIN_SECTIONS : EMPLOYEE_SECTIONS
}

/** Keyed by route name. */
export function getTabs(isAdmin: boolean): Record<string, Destination> {
    return {
        index: isAdmin
            ? { labelKey: 'dashboard', icon: 'view-dashboard-outline' }
            : { labelKey: 'home', icon: 'clock-outline' },
        schedule: { labelKey: 'schedule', icon: 'calendar-blank-outline' },
        timesheet: { labelKey: 'timesheet', icon: 'timetable' },
        tasks: { labelKey: 'tasks', icon: 'checkbox-marked-circle-outline' },
        feed: { labelKey: 'feed', icon: 'bullhorn-outline' },
    }
}
