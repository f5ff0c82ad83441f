import type { FieldValues } from 'react-hook-form'

import { ListCard } from '../Card'
import { SwitchRow } from '../SwitchRow'
import { FieldFrame } from './FieldFrame'
import { useField, type Field, type FieldProps } from './useField'

export function SwitchField<Values extends FieldValues>(
    props: FieldProps<Values>,
) {
    const field: Field<boolean> = useField(props)

    return (
        <FieldFrame errorMessage={field.errorMessage}>
            <ListCard>
                <SwitchRow
                    label={props.label}
                    description={props.helperText}
                    value={field.value}
                    onChange={field.onChange}
                />
            </ListCard>
        </FieldFrame>
    )
}
