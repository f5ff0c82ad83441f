import { useToday } from '../../hooks/useToday'
import { AssignmentLoader } from './AssignmentLoader'
import { toAssignmentValues } from './assignmentValues'
import { NewAssignmentForm } from './NewAssignmentForm'

export default function CopyAssignmentScreen() {
    const today = useToday()

    return (
        <AssignmentLoader>
            {(assignment) => (
                <NewAssignmentForm
                    initialValues={{
                        ...toAssignmentValues(assignment),
                        due_on: today,
                        end_date: null,
                    }}
                />
            )}
        </AssignmentLoader>
    )
}
