import { useTranslation } from 'react-i18next'

import type { Incident } from '../../api/generated'
import type { StatusAppearance } from '../../components/StatusChip'

export const SEVERITIES = [
    'low',
    'medium',
    'high',
] as const satisfies Incident['severity'][]
const STATUSES = [
    'open',
    'investigating',
    'closed',
] as const satisfies Incident['status'][]

export const SEVERITY_APPEARANCE: Record<
    Incident['severity'],
    StatusAppearance
> = {
    low: { tone: 'secondary', icon: 'information-outline' },
    medium: { tone: 'warning', icon: 'alert-outline' },
    high: { tone: 'error', icon: 'alert-octagon-outline' },
}

export const STATUS_APPEARANCE: Record<Incident['status'], StatusAppearance> = {
    open: { tone: 'warning', icon: 'record-circle-outline' },
    investigating: { tone: 'secondary', icon: 'magnify' },
    closed: { tone: 'success', icon: 'check' },
}

export function useIncidentOptions() {
    const { t } = useTranslation()

    return {
        severityOptions: SEVERITIES.map((value) => ({
            value,
            label: t(`incidents.severity.${value}`),
        })),
        statusOptions: STATUSES.map((value) => ({
            value,
            label: t(`incidents.status.${value}`),
        })),
    }
}
