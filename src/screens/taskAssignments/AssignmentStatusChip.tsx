import { useTranslation } from 'react-i18next'

import type { TaskAssignment } from '../../api/generated'
import { StatusChip } from '../../components/StatusChip'
import { useToday } from '../../hooks/useToday'

interface AssignmentStatusChipProps {
    readonly assignment: TaskAssignment
}

/** Renders nothing for a running assignment. */
export function AssignmentStatusChip({
    assignment: { stopped_at, end_date },
}: AssignmentStatusChipProps) {
    const { t } = useTranslation()
    const today = useToday()

    if (stopped_at !== null) {
        return (
            <StatusChip
                tone="secondary"
                icon="stop-circle-outline"
                label={t('taskAssignments.stopped')}
            />
        )
    }
    if (end_date !== null && end_date < today) {
        return (
            <StatusChip
                tone="secondary"
                icon="flag-checkered"
                label={t('taskAssignments.ended')}
            />
        )
    }
    return null
}
