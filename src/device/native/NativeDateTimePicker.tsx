import { DateTimePicker } from '@expo/ui/community/datetime-picker'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { useState } from 'react'
import { Platform } from 'react-native'
import { useTheme } from 'styled-components/native'

import type { DateTimePickerProps } from '../dateTimePicker'
import PickerDialog from '../PickerDialog'
import { nativeSystem } from './system'

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' }

// Every time of day exists on this date; on today's, a daylight saving change could skip an hour.
const REFERENCE_DATE = '2026-01-15'

function parseValue(value: string, mode: DateTimePickerProps['mode']): Date {
    return parseISO(mode === 'date' ? value : `${REFERENCE_DATE}T${value}`)
}

export default function NativeDateTimePicker(props: DateTimePickerProps) {
    const { mode, minimumDate, maximumDate } = props
    const { colors, dark } = useTheme()
    const [value, setValue] = useState(props.value)

    const sharedProps = {
        mode,
        value: parseValue(value, mode),
        minimumDate: minimumDate ? parseValue(minimumDate, 'date') : undefined,
        maximumDate: maximumDate ? parseValue(maximumDate, 'date') : undefined,
        accentColor: colors.primary,
        themeVariant: dark ? 'dark' : 'light',
    } as const

    if (Platform.OS === 'android') {
        return (
            <DateTimePicker
                {...sharedProps}
                is24Hour={nativeSystem.getLocaleSettings().uses24HourClock}
                positiveButton={{ label: props.confirmLabel }}
                negativeButton={{ label: props.cancelLabel }}
                onValueChange={(_event, date) =>
                    props.onConfirm(format(date, VALUE_FORMATS[mode]))
                }
                onDismiss={props.onCancel}
            />
        )
    }

    return (
        <PickerDialog {...props} value={value}>
            <DateTimePicker
                {...sharedProps}
                display={mode === 'date' ? 'inline' : 'spinner'}
                onValueChange={(_event, date) =>
                    setValue(format(date, VALUE_FORMATS[mode]))
                }
            />
        </PickerDialog>
    )
}
