import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
    useUpdateTaskAssignmentMutation,
    type TaskAssignment,
} from '../../api/generated'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { Notice } from '../../components/Notice'
import { useSnackbar } from '../../context/SnackbarProvider'
import { omitUnchangedFields } from '../../utils/omitUnchangedFields'
import { AssignmentForm } from './AssignmentForm'
import { AssignmentLoader } from './AssignmentLoader'
import {
    assignmentSchema,
    toAssignmentRequest,
    toAssignmentValues,
} from './assignmentValues'

interface EditAssignmentFormProps {
    readonly assignment: TaskAssignment
}

function EditAssignmentForm({ assignment }: EditAssignmentFormProps) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const [initialValues] = useState(() => toAssignmentValues(assignment))
    const form = useValidatedForm(assignmentSchema, initialValues)
    const [updateAssignment] = useUpdateTaskAssignmentMutation()

    return (
        <AssignmentForm
            title={t('taskAssignments.form.editTitle')}
            form={form}
            header={
                <Notice
                    tone="secondary"
                    icon="information-outline"
                    message={t('taskAssignments.form.editNotice')}
                />
            }
            onSubmit={async (request) => {
                await updateAssignment({
                    id: assignment.id,
                    patchedTaskAssignmentRequest: omitUnchangedFields(
                        request,
                        toAssignmentRequest(initialValues),
                    ),
                }).unwrap()
                showSnackbar(t('taskAssignments.form.saved'))
            }}
        />
    )
}

export default function EditAssignmentScreen() {
    return (
        <AssignmentLoader>
            {(assignment) => <EditAssignmentForm assignment={assignment} />}
        </AssignmentLoader>
    )
}
