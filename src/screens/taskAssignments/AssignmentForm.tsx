import type { ReactNode } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { TaskAssignmentRequest } from '../../api/generated'
import { Button } from '../../components/Button'
import { FormScreen } from '../../components/form/FormScreen'
import { TextField } from '../../components/form/TextField'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { AudienceFields, ScheduleFields } from './AssignmentFields'
import { toAssignmentRequest, type AssignmentValues } from './assignmentValues'
import { ChecklistEditor } from './ChecklistEditor'
import { useSaveTemplate } from './useSaveTemplate'

interface AssignmentFormProps {
    readonly title: string
    readonly submitLabel?: string
    readonly form: UseFormReturn<AssignmentValues>
    /** Shown above the fields. */
    readonly header: ReactNode
    readonly onSubmit: (request: TaskAssignmentRequest) => Promise<void>
}

export function AssignmentForm({
    header,
    onSubmit,
    ...screenProps
}: AssignmentFormProps) {
    const { t } = useTranslation()
    const saveTemplate = useSaveTemplate()
    const { control, trigger, getValues } = screenProps.form

    const templateAction = useAsyncAction(async () => {
        const contentFields = [
            'title',
            'description',
            'checklist',
            'newItemText',
        ] as const
        if (await trigger(contentFields, { shouldFocus: true })) {
            await saveTemplate(toAssignmentRequest(getValues()))
        }
    })

    return (
        <FormScreen
            {...screenProps}
            onSubmit={(values) => onSubmit(toAssignmentRequest(values))}
        >
            {header}
            <TextField
                control={control}
                name="title"
                label={t('taskAssignments.form.title')}
            />
            <TextField
                multiline
                control={control}
                name="description"
                label={t('taskAssignments.form.description')}
            />
            <AudienceFields control={control} />
            <ScheduleFields control={control} />
            <ChecklistEditor control={control} />
            <Button
                icon="content-save-outline"
                loading={templateAction.isRunning}
                onPress={() => templateAction.run()}
            >
                {t('taskAssignments.templates.save')}
            </Button>
        </FormScreen>
    )
}
