import type { PropsWithChildren } from 'react'
import { ScrollView } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { styled, useTheme } from 'styled-components/native'

import { useDisclosure } from '../hooks/useDisclosure'
import { MIN_TOUCH_SIZE } from '../theme/theme'
import { Icon } from './Icon'
import { Row } from './layout'
import type { Option } from './OptionSheet'
import { SelectSheet } from './SelectSheet'

const CHIP_HEIGHT = 36

interface FilterChipProps<Value> {
    readonly label: string
    /** The option that clears the filter, such as "All sites". */
    readonly allLabel: string
    readonly options: readonly Option<Value>[]
    readonly value: Value | undefined
    readonly onChange: (value: Value | undefined) => void
}

interface ToggleChipProps {
    readonly label: string
    readonly isSelected: boolean
    readonly onChange: (isSelected: boolean) => void
}

/** A horizontally scrolling row of chips; place it directly under the header, outside Toolbar. */
export function FilterBar({ children }: Readonly<PropsWithChildren>) {
    const { spacing } = useTheme()

    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={{ flexGrow: 0, flexShrink: 0 }}
            contentContainerStyle={{
                gap: spacing.sm,
                paddingHorizontal: spacing.lg,
                paddingBottom: spacing.xs,
            }}
        >
            {children}
        </ScrollView>
    )
}

export function FilterChip<Value>({
    label,
    allLabel,
    options,
    value,
    onChange,
}: FilterChipProps<Value>) {
    const sheet = useDisclosure()
    const selectedLabel = options.find(
        (option) => option.value === value,
    )?.label

    return (
        <>
            <Touchable
                borderless
                role="button"
                aria-label={`${label}: ${selectedLabel ?? allLabel}`}
                onPress={sheet.open}
            >
                <Chip $gap="xs" $isSelected={value !== undefined}>
                    <Text variant="labelLarge">{selectedLabel ?? label}</Text>
                    <Icon source="menu-down" size={18} />
                </Chip>
            </Touchable>
            {sheet.isOpen && (
                <SelectSheet<Value | undefined>
                    title={label}
                    options={[
                        { value: undefined, label: allLabel },
                        ...options,
                    ]}
                    value={value}
                    onChange={onChange}
                    onClose={sheet.close}
                />
            )}
        </>
    )
}

export function ToggleChip({ label, isSelected, onChange }: ToggleChipProps) {
    return (
        <Touchable
            borderless
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onChange(!isSelected)}
        >
            <Chip $gap="xs" $isSelected={isSelected}>
                {isSelected && <Icon source="check" size={18} />}
                <Text variant="labelLarge">{label}</Text>
            </Chip>
        </Touchable>
    )
}

const Touchable = styled(TouchableRipple)`
    justify-content: center;
    min-height: ${MIN_TOUCH_SIZE}px;
    border-radius: ${({ theme }) => theme.radius.chip}px;
`

const Chip = styled(Row)<{ readonly $isSelected: boolean }>`
    min-height: ${CHIP_HEIGHT}px;
    padding: 0px ${({ theme }) => theme.spacing.md}px;
    border: 1px solid
        ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'secondaryContainer' : 'outlineVariant']};
    border-radius: ${({ theme }) => theme.radius.chip}px;
    background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.secondaryContainer : 'transparent')};
`
