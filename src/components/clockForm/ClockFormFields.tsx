import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { FormField } from '../../api/generated'
import { FieldFrame } from '../form/FieldFrame'
import { SIGNED_DECIMAL_KEYBOARD } from '../form/keyboards'
import { SegmentedField } from '../form/SegmentedField'
import { TextField } from '../form/TextField'
import type { FieldProps } from '../form/useField'
import { Column } from '../layout'
import {
    MAX_NUMBER_LENGTH,
    MAX_TEXT_LENGTH,
    type ClockFormValues,
} from './answers'
import { ChoiceAnswerField } from './ChoiceAnswerField'
import { PhotoAnswerField } from './PhotoAnswerField'

const INPUT_PROPS = {
    text: { multiline: true, maxLength: MAX_TEXT_LENGTH },
    number: {
        keyboardType: SIGNED_DECIMAL_KEYBOARD,
        maxLength: MAX_NUMBER_LENGTH,
    },
}

interface ClockFormFieldsProps {
    readonly control: Control<ClockFormValues>
    readonly fields: readonly FormField[]
}

interface AnswerFieldProps extends FieldProps<ClockFormValues> {
    readonly field: FormField
}

function AnswerField({ field, ...fieldProps }: AnswerFieldProps) {
    const { t } = useTranslation()

    switch (field.type) {
        case 'text':
        case 'number':
            // An input's own label is cut to one line, and a question can be longer.
            return (
                <FieldFrame label={fieldProps.label}>
                    <TextField
                        {...fieldProps}
                        {...INPUT_PROPS[field.type]}
                        label=""
                        aria-label={fieldProps.label}
                    />
                </FieldFrame>
            )
        case 'yes_no':
            return (
                <SegmentedField
                    {...fieldProps}
                    options={[
                        { value: true, label: t('forms.yes') },
                        { value: false, label: t('forms.no') },
                    ]}
                />
            )
        case 'choice':
            return <ChoiceAnswerField {...fieldProps} choices={field.choices} />
        case 'photo':
            return <PhotoAnswerField {...fieldProps} />
    }
}

export function ClockFormFields({ control, fields }: ClockFormFieldsProps) {
    const { t } = useTranslation()

    return (
        <Column $gap="lg">
            {fields.map((field, index) => (
                <AnswerField
                    key={field.key}
                    field={field}
                    control={control}
                    name={`answers.${index}`}
                    label={
                        field.required
                            ? field.label
                            : t('forms.optionalLabel', { label: field.label })
                    }
                />
            ))}
        </Column>
    )
}
