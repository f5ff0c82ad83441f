import { Text, TouchableRipple } from 'react-native-paper'
import { styled } from 'styled-components/native'

import { MIN_TOUCH_SIZE } from '../theme/theme'
import type { Option } from './OptionSheet'

interface SegmentedControlProps<Value> {
    readonly label?: string
    readonly options: readonly Option<Value>[]
    readonly value: Value | null
    readonly onChange: (value: Value) => void
}

/** Paper's SegmentedButtons is 40 dp tall, takes only strings and truncates large text. */
export function SegmentedControl<Value>({
    label,
    options,
    value,
    onChange,
}: SegmentedControlProps<Value>) {
    return (
        <Group role="radiogroup" aria-label={label}>
            {options.map((option, index) => (
                <Segment
                    key={option.label}
                    role="radio"
                    aria-checked={option.value === value}
                    $isFirst={index === 0}
                    $isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                >
                    <SegmentLabel variant="labelLarge">
                        {option.label}
                    </SegmentLabel>
                </Segment>
            ))}
        </Group>
    )
}

const Group = styled.View`
    flex-direction: row;
    min-height: ${MIN_TOUCH_SIZE}px;
    overflow: hidden;
    border: 1px solid ${({ theme }) => theme.colors.outlineVariant};
    border-radius: ${MIN_TOUCH_SIZE / 2}px;
`

const Segment = styled(TouchableRipple)<{
    readonly $isFirst: boolean
    readonly $isSelected: boolean
}>`
    flex: 1;
    justify-content: center;
    padding: ${({ theme }) => theme.spacing.xs}px;
    border-left-width: ${({ $isFirst }) => ($isFirst ? 0 : 1)}px;
    border-color: ${({ theme }) => theme.colors.outlineVariant};
    background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.secondaryContainer : 'transparent')};
`

const SegmentLabel = styled(Text)`
    text-align: center;
`
