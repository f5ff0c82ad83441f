import type { FieldValues } from 'react-hook-form'

import { useDisclosure } from '../../hooks/useDisclosure'
import { useFormatters } from '../../hooks/useFormatters'
import { useToday } from '../../hooks/useToday'
import { DateTimeDialog } from '../DateTimeDialog'
import { PickerInput } from './PickerInput'
import { useField, type Field, type FieldProps } from './useField'

const DEFAULT_TIME = '09:00'
const PICKER_ICONS = { date: 'calendar', time: 'clock-outline' }

interface DateTimeFieldProps<
    Values extends FieldValues,
> extends FieldProps<Values> {
    /** Shows a button that sets the value to null. */
    readonly isOptional?: boolean
    readonly minimumDate?: string
    readonly maximumDate?: string
    readonly onPick?: (value: string) => void
}

interface DialogFieldProps<
    Values extends FieldValues,
> extends DateTimeFieldProps<Values> {
    readonly mode: keyof typeof PICKER_ICONS
    readonly defaultValue: string
    readonly formatValue: (value: string) => string
}

function DialogField<Values extends FieldValues>(
    props: DialogFieldProps<Values>,
) {
    const {
        label,
        helperText,
        mode,
        defaultValue,
        isOptional,
        minimumDate,
        maximumDate,
        formatValue,
        onPick,
    } = props
    const field: Field<string | null> = useField(props)
    const dialog = useDisclosure()

    return (
        <>
            <PickerInput
                label={label}
                text={field.value ? formatValue(field.value) : ''}
                icon={PICKER_ICONS[mode]}
                helperText={helperText}
                errorMessage={field.errorMessage}
                onPress={dialog.open}
                onClear={isOptional ? () => field.onChange(null) : undefined}
            />
            {dialog.isOpen && (
                <DateTimeDialog
                    mode={mode}
                    title={label}
                    value={field.value || defaultValue}
                    minimumDate={minimumDate}
                    maximumDate={maximumDate}
                    onConfirm={(value) => {
                        dialog.close()
                        field.onChange(value)
                        onPick?.(value)
                    }}
                    onCancel={dialog.close}
                />
            )}
        </>
    )
}

/** Holds a YYYY-MM-DD date. */
export function DateField<Values extends FieldValues>(
    props: DateTimeFieldProps<Values>,
) {
    const { formatDate, formatDateWithYear } = useFormatters()
    const today = useToday()
    const formatValue = (date: string) =>
        date.slice(0, 4) === today.slice(0, 4)
            ? formatDate(date)
            : formatDateWithYear(date)

    return (
        <DialogField
            mode="date"
            defaultValue={props.minimumDate ?? today}
            formatValue={formatValue}
            {...props}
        />
    )
}

/** Holds an HH:mm time of day. */
export function TimeField<Values extends FieldValues>(
    props: DateTimeFieldProps<Values>,
) {
    const { formatTimeOfDay } = useFormatters()

    return (
        <DialogField
            mode="time"
            defaultValue={DEFAULT_TIME}
            formatValue={formatTimeOfDay}
            {...props}
        />
    )
}
