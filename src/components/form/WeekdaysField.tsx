import type { FieldValues } from 'react-hook-form'
import { Text, TouchableRipple } from 'react-native-paper'
import { styled } from 'styled-components/native'

import { useCompany } from '../../hooks/useCompany'
import { useFormatters } from '../../hooks/useFormatters'
import { MIN_TOUCH_SIZE } from '../../theme/theme'
import { toggleValue } from '../../utils/arrays'
import { listWeekdays } from '../../utils/dates'
import { Row } from '../layout'
import { FieldFrame } from './FieldFrame'
import { useField, type Field, type FieldProps } from './useField'

/** Holds weekday numbers, where 0 is Monday. */
export function WeekdaysField<Values extends FieldValues>(
    props: FieldProps<Values>,
) {
    const { first_weekday } = useCompany()
    const { formatWeekday } = useFormatters()
    const field: Field<number[]> = useField(props)

    return (
        <FieldFrame
            label={props.label}
            helperText={props.helperText}
            errorMessage={field.errorMessage}
        >
            <Row $gap="xs">
                {listWeekdays(first_weekday).map((weekday) => {
                    const isSelected = field.value.includes(weekday)
                    return (
                        <Day
                            key={weekday}
                            borderless
                            role="checkbox"
                            aria-checked={isSelected}
                            aria-label={formatWeekday(weekday, 'long')}
                            $isSelected={isSelected}
                            onPress={() =>
                                field.onChange(
                                    toggleValue(field.value, weekday),
                                )
                            }
                        >
                            <DayLabel
                                variant="labelLarge"
                                $isSelected={isSelected}
                            >
                                {formatWeekday(weekday, 'narrow')}
                            </DayLabel>
                        </Day>
                    )
                })}
            </Row>
        </FieldFrame>
    )
}

const Day = styled(TouchableRipple)<{ readonly $isSelected: boolean }>`
    flex: 1;
    align-items: center;
    justify-content: center;
    min-height: ${MIN_TOUCH_SIZE}px;
    border-radius: ${({ theme }) => theme.radius.card}px;
    background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'card']};
`

const DayLabel = styled(Text)<{ readonly $isSelected: boolean }>`
    color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'onPrimary' : 'onSurface']};
`
