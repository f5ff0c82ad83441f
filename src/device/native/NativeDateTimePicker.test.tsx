import { expect, it, jest } from '@jest/globals'
import {
    DateTimePicker,
    type DateTimePickerProps,
} from '@expo/ui/community/datetime-picker'
import { act, render, screen, userEvent } from '@testing-library/react-native'
import { ThemeProvider } from 'styled-components/native'

import { getLastArgument } from '../../test/mocks'
import { setPlatform } from '../../test/platform'
import { lightTheme } from '../../theme/theme'
import NativeDateTimePicker from './NativeDateTimePicker'

jest.mock('@expo/ui/community/datetime-picker', () => ({
    DateTimePicker: jest.fn(() => null),
}))

async function openPicker(mode: 'date' | 'time', value: string) {
    const onConfirm = jest.fn()
    await render(
        <ThemeProvider theme={lightTheme}>
            <NativeDateTimePicker
                mode={mode}
                value={value}
                title="Start"
                confirmLabel="Done"
                cancelLabel="Cancel"
                onConfirm={onConfirm}
                onCancel={jest.fn()}
            />
        </ThemeProvider>,
    )
    return onConfirm
}

function getPickerProps() {
    return getLastArgument(DateTimePicker) as DateTimePickerProps
}

async function selectDate(date: Date) {
    const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }
    await act(() => getPickerProps().onValueChange?.(event, date))
}

it('passes a date as local midnight', async () => {
    await openPicker('date', '2027-03-14')

    expect(getPickerProps().value).toEqual(new Date(2027, 2, 14))
})

it('confirms the local date that the Android dialog returns', async () => {
    setPlatform('android')
    const onConfirm = await openPicker('date', '2027-03-14')

    await selectDate(new Date(2027, 2, 15))

    expect(onConfirm).toHaveBeenCalledWith('2027-03-15')
})

it('confirms only the last time shown by the iOS wheel', async () => {
    setPlatform('ios')
    const onConfirm = await openPicker('time', '07:00')
    await selectDate(new Date(2026, 0, 15, 2, 0))
    await selectDate(new Date(2026, 0, 15, 2, 30))

    await userEvent.press(screen.getByRole('button', { name: 'Done' }))

    expect(onConfirm.mock.calls).toEqual([['02:30']])
})
