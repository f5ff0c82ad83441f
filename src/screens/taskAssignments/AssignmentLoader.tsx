import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import {
    useGetTaskAssignmentQuery,
    type TaskAssignment,
} from '../../api/generated'
import { RecordLoader } from '../../components/RecordLoader'

interface AssignmentLoaderProps {
    /** Renders the whole screen, header included. */
    readonly children: (assignment: TaskAssignment) => ReactElement
}

/** Loads the assignment that the route's `id` names. */
export function AssignmentLoader({ children }: AssignmentLoaderProps) {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const assignmentQuery = useGetTaskAssignmentQuery({ id })

    return (
        <RecordLoader title={t('tasks.task')} query={assignmentQuery}>
            {children}
        </RecordLoader>
    )
}
