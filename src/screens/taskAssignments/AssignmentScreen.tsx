import { useLocalSearchParams } from 'expo-router'

import { AssignmentLoader } from './AssignmentLoader'
import { AssignmentProgress } from './AssignmentProgress'

export default function AssignmentScreen() {
    const { date } = useLocalSearchParams<{ date?: string }>()

    return (
        <AssignmentLoader>
            {(assignment) => (
                <AssignmentProgress
                    assignment={assignment}
                    initialDate={date}
                />
            )}
        </AssignmentLoader>
    )
}
