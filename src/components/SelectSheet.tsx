import { useTranslation } from 'react-i18next'

import { toggleValue } from '../utils/arrays'
import { Button, ButtonRow } from './Button'
import { OptionSheet, type Option } from './OptionSheet'

interface BaseSheetProps<Value> {
    readonly title: string
    readonly options: readonly Option<Value>[]
    readonly onClose: () => void
}

interface SelectSheetProps<Value> extends BaseSheetProps<Value> {
    readonly value?: Value
    readonly onChange: (value: Value) => void
}

interface MultiSelectSheetProps<Value> extends BaseSheetProps<Value> {
    readonly values: readonly Value[]
    readonly onChange: (values: Value[]) => void
}

export function SelectSheet<Value>({
    title,
    options,
    value,
    onChange,
    onClose,
}: SelectSheetProps<Value>) {
    return (
        <OptionSheet<Value>
            title={title}
            options={options}
            optionRole="radio"
            selectedValues={options
                .map((option) => option.value)
                .filter((optionValue) => optionValue === value)}
            onSelect={(selectedValue) => {
                onClose()
                onChange(selectedValue)
            }}
            onClose={onClose}
        />
    )
}

export function MultiSelectSheet<Value>({
    title,
    options,
    values,
    onChange,
    onClose,
}: MultiSelectSheetProps<Value>) {
    const { t } = useTranslation()
    const hasSelection = values.length > 0

    return (
        <OptionSheet
            title={title}
            options={options}
            optionRole="checkbox"
            selectedValues={values}
            footer={
                <ButtonRow>
                    <Button
                        mode="outlined"
                        onPress={() =>
                            onChange(
                                hasSelection
                                    ? []
                                    : options.map(({ value }) => value),
                            )
                        }
                    >
                        {t(
                            hasSelection
                                ? 'common.picker.clearAll'
                                : 'common.picker.selectAll',
                        )}
                    </Button>
                    <Button mode="contained" onPress={onClose}>
                        {t('common.done')}
                    </Button>
                </ButtonRow>
            }
            onSelect={(value) => onChange(toggleValue(values, value))}
            onClose={onClose}
        />
    )
}
