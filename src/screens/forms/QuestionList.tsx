import { useFieldArray, useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { SelectField } from '../../components/form/SelectField'
import { SwitchField } from '../../components/form/SwitchField'
import { TextField } from '../../components/form/TextField'
import { Notice } from '../../components/Notice'
import { ReorderableList } from '../../components/ReorderableList'
import {
    createQuestion,
    FIELD_TYPES,
    MAX_FIELD_COUNT,
    type FormBuilderValues,
} from './formSchema'

interface QuestionListProps {
    readonly control: Control<FormBuilderValues>
}

interface QuestionFieldsProps extends QuestionListProps {
    readonly index: number
}

function QuestionFields({ control, index }: QuestionFieldsProps) {
    const { t } = useTranslation()
    const type = useWatch({ control, name: `fields.${index}.type` })

    return (
        <>
            <TextField
                control={control}
                name={`fields.${index}.label`}
                label={t('forms.question')}
            />
            <SelectField
                control={control}
                name={`fields.${index}.type`}
                label={t('forms.answerType')}
                options={FIELD_TYPES.map((value) => ({
                    value,
                    label: t(`forms.types.${value}`),
                }))}
            />
            {type === 'choice' && (
                <TextField
                    control={control}
                    name={`fields.${index}.choices`}
                    label={t('forms.choices')}
                    helperText={t('forms.choicesHelp')}
                    multiline
                />
            )}
            <SwitchField
                control={control}
                name={`fields.${index}.required`}
                label={t('forms.required')}
            />
        </>
    )
}

export function QuestionList({ control }: QuestionListProps) {
    const { t } = useTranslation()
    const { fields, append, move, remove } = useFieldArray({
        control,
        name: 'fields',
    })

    return (
        <>
            <ReorderableList
                items={fields}
                getItemLabel={(_field, index) =>
                    t('forms.questionNumber', { number: index + 1 })
                }
                renderItem={(_field, index) => (
                    <QuestionFields control={control} index={index} />
                )}
                onMove={move}
                onRemove={remove}
            />
            {fields.length === 0 && (
                <Notice
                    tone="warning"
                    icon="alert-outline"
                    message={t('forms.needsQuestion')}
                />
            )}
            <Button
                mode="outlined"
                icon="plus"
                disabled={fields.length >= MAX_FIELD_COUNT}
                onPress={() => append(createQuestion())}
            >
                {t('forms.addQuestion')}
            </Button>
        </>
    )
}
