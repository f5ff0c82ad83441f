import { useLocalSearchParams } from 'expo-router'

import { useListTaskTemplatesQuery } from '../../api/generated'
import { useToday } from '../../hooks/useToday'
import { buildEmptyValues, toContentValues } from './assignmentValues'
import { NewAssignmentForm } from './NewAssignmentForm'

export default function NewAssignmentScreen() {
    const today = useToday()
    const { template_id } = useLocalSearchParams<{ template_id?: string }>()
    const template = useListTaskTemplatesQuery({}).data?.results.find(
        ({ id }) => id === template_id,
    )

    return (
        <NewAssignmentForm
            initialValues={{
                ...buildEmptyValues(today),
                ...(template && toContentValues(template)),
            }}
        />
    )
}
