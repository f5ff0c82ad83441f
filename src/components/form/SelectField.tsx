import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useDisclosure } from '../../hooks/useDisclosure'
import type { Option } from '../OptionSheet'
import { MultiSelectSheet, SelectSheet } from '../SelectSheet'
import { PickerInput } from './PickerInput'
import { useField, type Field, type FieldProps } from './useField'

const MAX_LISTED_LABELS = 3

interface OptionsFieldProps<
    Values extends FieldValues,
    Value,
> extends FieldProps<Values> {
    readonly options: readonly Option<Value>[]
}

interface SelectFieldProps<
    Values extends FieldValues,
    Value,
> extends OptionsFieldProps<Values, Value> {
    /** Runs when the user picks a different value, such as to clear a dependent field. */
    readonly onPick?: (value: Value) => void
}

export function SelectField<Values extends FieldValues, Value>(
    props: SelectFieldProps<Values, Value>,
) {
    const { label, helperText, options, onPick } = props
    const field: Field<Value> = useField(props)
    const sheet = useDisclosure()

    const pickValue = (value: Value) => {
        if (value !== field.value) {
            field.onChange(value)
            onPick?.(value)
        }
    }

    return (
        <>
            <PickerInput
                label={label}
                text={
                    options.find(({ value }) => value === field.value)?.label ??
                    ''
                }
                icon="menu-down"
                helperText={helperText}
                errorMessage={field.errorMessage}
                onPress={sheet.open}
            />
            {sheet.isOpen && (
                <SelectSheet
                    title={label}
                    options={options}
                    value={field.value}
                    onChange={pickValue}
                    onClose={sheet.close}
                />
            )}
        </>
    )
}

export function MultiSelectField<Values extends FieldValues, Value>(
    props: OptionsFieldProps<Values, Value>,
) {
    const { t } = useTranslation()
    const { label, helperText, options } = props
    const field: Field<Value[]> = useField(props)
    const sheet = useDisclosure()
    const selectedLabels = options
        .filter(({ value }) => field.value.includes(value))
        .map((option) => option.label)

    return (
        <>
            <PickerInput
                label={label}
                text={
                    selectedLabels.length > MAX_LISTED_LABELS
                        ? t('common.picker.selectedCount', {
                              count: selectedLabels.length,
                          })
                        : selectedLabels.join(', ')
                }
                icon="menu-down"
                helperText={helperText}
                errorMessage={field.errorMessage}
                onPress={sheet.open}
            />
            {sheet.isOpen && (
                <MultiSelectSheet
                    title={label}
                    options={options}
                    values={field.value}
                    onChange={field.onChange}
                    onClose={sheet.close}
                />
            )}
        </>
    )
}
