import type { FieldValues } from 'react-hook-form'

import type { Option } from '../OptionSheet'
import { SegmentedControl } from '../SegmentedControl'
import { FieldFrame } from './FieldFrame'
import { useField, type Field, type FieldProps } from './useField'

interface SegmentedFieldProps<
    Values extends FieldValues,
    Value,
> extends FieldProps<Values> {
    readonly options: readonly Option<Value>[]
}

export function SegmentedField<Values extends FieldValues, Value>(
    props: SegmentedFieldProps<Values, Value>,
) {
    const { label, helperText, options } = props
    const field: Field<Value> = useField(props)

    return (
        <FieldFrame
            label={label}
            helperText={helperText}
            errorMessage={field.errorMessage}
        >
            <SegmentedControl
                label={label}
                options={options}
                value={field.value}
                onChange={field.onChange}
            />
        </FieldFrame>
    )
}
