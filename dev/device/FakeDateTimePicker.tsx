import { useState, type ChangeEvent } from 'react'
import { useTheme } from 'styled-components/native'

import type { DateTimePickerProps } from '../../src/device/dateTimePicker'
import PickerDialog from '../../src/device/PickerDialog'

export default function FakeDateTimePicker(props: DateTimePickerProps) {
    const { dark } = useTheme()
    const [validValue, setValidValue] = useState(props.value)

    function handleChange({ target: input }: ChangeEvent<HTMLInputElement>) {
        setValidValue(input.validity.valid ? input.value : '')
    }

    return (
        <PickerDialog {...props} value={validValue}>
            <input
                className="date-time-input"
                style={{ colorScheme: dark ? 'dark' : 'light' }}
                type={props.mode}
                aria-label={props.title}
                defaultValue={props.value}
                min={props.minimumDate}
                max={props.maximumDate}
                onChange={handleChange}
            />
        </PickerDialog>
    )
}
