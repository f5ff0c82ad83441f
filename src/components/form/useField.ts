import {
    useController,
    type Control,
    type FieldPath,
    type FieldValues,
} from 'react-hook-form'

export interface FieldProps<Values extends FieldValues> {
    readonly control: Control<Values>
    readonly name: FieldPath<Values>
    readonly label: string
    readonly helperText?: string
}

export interface Field<Value> {
    readonly value: Value
    readonly errorMessage?: string
    readonly onChange: (value: Value) => void
}

export function useField<Values extends FieldValues, Value>({
    control,
    name,
}: FieldProps<Values>): Field<Value> {
    const { field, fieldState } = useController({ control, name })

    return {
        value: field.value,
        errorMessage: fieldState.error?.message,
        onChange: field.onChange,
    }
}
