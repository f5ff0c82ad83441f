import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Form, FormField, FormRequest } from '../../api/generated'
import { FormScreen } from '../../components/form/FormScreen'
import { MultiSelectField } from '../../components/form/SelectField'
import { TextField } from '../../components/form/TextField'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import type { Option } from '../../components/OptionSheet'
import { SectionHeader } from '../../components/SectionHeader'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { useSiteOptions } from '../../hooks/useOptions'
import { formsQuery } from '../../store/offline/clocking'
import { FormPreviewSheet } from './FormPreviewSheet'
import {
    createQuestion,
    formSchema,
    toFormField,
    toQuestionValues,
    type FormBuilderValues,
} from './formSchema'
import { QuestionList } from './QuestionList'

interface FormBuilderProps {
    readonly clockForm?: Form
    /** Further actions, below the questions. */
    readonly children?: ReactNode
    readonly onSave: (request: FormRequest) => Promise<Form>
}

/** Describes each site that would lose another form by being selected. */
function useFormSiteOptions(formId?: string): Option<string>[] {
    const { t } = useTranslation()
    const { data: clockForms = [] } = useOfflineQuery(formsQuery)

    return useSiteOptions().map((option) => {
        const otherForm = clockForms.find(
            ({ id, site_ids }) =>
                id !== formId && site_ids.includes(option.value),
        )
        return {
            ...option,
            description:
                otherForm && t('forms.replacesForm', { name: otherForm.name }),
        }
    })
}

export function FormBuilder({ clockForm, children, onSave }: FormBuilderProps) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const siteOptions = useFormSiteOptions(clockForm?.id)
    const [previewFields, setPreviewFields] = useState<FormField[] | null>(null)
    const form = useValidatedForm(formSchema, {
        name: clockForm?.name ?? '',
        site_ids: clockForm?.site_ids ?? [],
        fields: clockForm?.fields.map(toQuestionValues) ?? [createQuestion()],
    })

    const saveForm = async (values: FormBuilderValues) => {
        await onSave({ ...values, fields: values.fields.map(toFormField) })
        showSnackbar(t('forms.saved'))
    }
    const openPreview = () =>
        setPreviewFields(form.getValues('fields').map(toFormField))

    return (
        <FormScreen
            title={t(clockForm ? 'forms.editTitle' : 'forms.add')}
            form={form}
            onSubmit={saveForm}
        >
            <TextField
                control={form.control}
                name="name"
                label={t('forms.name')}
            />
            {clockForm?.active !== false && (
                <MultiSelectField
                    control={form.control}
                    name="site_ids"
                    label={t('forms.sites')}
                    helperText={t('forms.sitesHelp')}
                    options={siteOptions}
                />
            )}
            <SectionHeader
                title={t('forms.questions')}
                action={{
                    icon: 'eye-outline',
                    label: t('forms.preview'),
                    onPress: openPreview,
                }}
            />
            <QuestionList control={form.control} />
            {children}
            {previewFields && (
                <FormPreviewSheet
                    fields={previewFields}
                    onClose={() => setPreviewFields(null)}
                />
            )}
        </FormScreen>
    )
}
