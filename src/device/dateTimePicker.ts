import type { ComponentType } from 'react'

export interface DateTimePickerProps {
    readonly mode: 'date' | 'time'
    /** `yyyy-MM-dd` or `HH:mm`, by `mode`. A wall-clock value, so the phone's time zone cannot shift it. */
    readonly value: string
    /** `yyyy-MM-dd` */
    readonly minimumDate?: string
    /** `yyyy-MM-dd` */
    readonly maximumDate?: string
    readonly title: string
    readonly confirmLabel: string
    readonly cancelLabel: string
    /** Receives the same format as `value`. */
    readonly onConfirm: (value: string) => void
    readonly onCancel: () => void
}

export interface DateTimePickerAdapter {
    /** A dialog that opens on mount. Unmount it in `onConfirm` and `onCancel`. */
    readonly DateTimePicker: ComponentType<DateTimePickerProps>
}
