import { useTranslation } from 'react-i18next'

import { useDevice } from '../context/DeviceProvider'
import type { DateTimePickerProps } from '../device/dateTimePicker'

type DateTimeDialogProps = Omit<
    DateTimePickerProps,
    'confirmLabel' | 'cancelLabel'
>

/** The phone's date or time picker, open for as long as it is mounted. */
export function DateTimeDialog(props: Readonly<DateTimeDialogProps>) {
    const { t } = useTranslation()
    const { DateTimePicker } = useDevice().dateTimePicker

    return (
        <DateTimePicker
            confirmLabel={t('common.done')}
            cancelLabel={t('common.cancel')}
            {...props}
        />
    )
}
