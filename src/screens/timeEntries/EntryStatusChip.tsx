import { useTranslation } from 'react-i18next'

import type { TimeEntry } from '../../api/generated'
import { type StatusAppearance, StatusChip } from '../../components/StatusChip'

const APPEARANCES: Record<TimeEntry['status'], StatusAppearance> = {
    open: { tone: 'primary', icon: 'timer-outline' },
    submitted: { tone: 'secondary', icon: 'timer-sand' },
    approved: { tone: 'success', icon: 'lock-check-outline' },
    rejected: { tone: 'error', icon: 'close-circle-outline' },
}

export function EntryStatusChip({
    status,
}: Readonly<Pick<TimeEntry, 'status'>>) {
    const { t } = useTranslation()

    return (
        <StatusChip
            {...APPEARANCES[status]}
            label={t(`timeEntries.status.${status}`)}
        />
    )
}
