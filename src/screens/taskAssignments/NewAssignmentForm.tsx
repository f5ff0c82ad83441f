import { useTranslation } from 'react-i18next'

import {
    useListTaskTemplatesQuery,
    type TaskTemplate,
} from '../../api/generated'
import { Button } from '../../components/Button'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { SelectSheet } from '../../components/SelectSheet'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useDisclosure } from '../../hooks/useDisclosure'
import { AssignmentForm } from './AssignmentForm'
import {
    assignmentSchema,
    toContentValues,
    type AssignmentValues,
} from './assignmentValues'
import { useCreateAssignment } from './useCreateAssignment'

interface NewAssignmentFormProps {
    readonly initialValues: AssignmentValues
}

interface TemplatePickerProps {
    readonly onPick: (template: TaskTemplate) => void
}

function TemplatePicker({ onPick }: TemplatePickerProps) {
    const { t } = useTranslation()
    const sheet = useDisclosure()
    const templates = useListTaskTemplatesQuery({}).data?.results ?? []

    if (templates.length === 0) {
        return null
    }
    return (
        <>
            <Button
                mode="outlined"
                icon="clipboard-text-multiple-outline"
                onPress={sheet.open}
            >
                {t('taskAssignments.templates.startFrom')}
            </Button>
            {sheet.isOpen && (
                <SelectSheet
                    title={t('taskAssignments.templates.title')}
                    options={templates.map((template) => ({
                        value: template,
                        label: template.title,
                        description: t('taskAssignments.itemCount', {
                            count: template.checklist.length,
                        }),
                    }))}
                    onChange={onPick}
                    onClose={sheet.close}
                />
            )}
        </>
    )
}

export function NewAssignmentForm({ initialValues }: NewAssignmentFormProps) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const form = useValidatedForm(assignmentSchema, initialValues)
    const createAssignment = useCreateAssignment()

    const applyTemplate = (template: TaskTemplate) =>
        form.reset(
            { ...form.getValues(), ...toContentValues(template) },
            { keepDefaultValues: true },
        )

    return (
        <AssignmentForm
            title={t('taskAssignments.assign')}
            submitLabel={t('taskAssignments.form.submit')}
            form={form}
            header={<TemplatePicker onPick={applyTemplate} />}
            onSubmit={async (request) => {
                await createAssignment(request)
                showSnackbar(t('taskAssignments.form.assigned'))
            }}
        />
    )
}
