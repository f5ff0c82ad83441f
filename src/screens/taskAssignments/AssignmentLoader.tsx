import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import {
    useGetTaskAssignmentQuery,
    type TaskAssignment,
} from '../../api/generated'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'

interface AssignmentLoaderProps {
    /** Renders the whole screen, header included. */
    readonly children: (assignment: TaskAssignment) => ReactElement
}

/** Loads the assignment that the route's `id` names. */
export function AssignmentLoader({ children }: AssignmentLoaderProps) {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const assignmentQuery = useGetTaskAssignmentQuery({ id })

    return assignmentQuery.currentData ? (
        children(assignmentQuery.currentData)
    ) : (
        <Screen title={t('tasks.task')}>
            <QueryState query={assignmentQuery}>{() => null}</QueryState>
        </Screen>
    )
}
