import { getDate } from 'date-fns/getDate'
import { parseISO } from 'date-fns/parseISO'
import { Text, TouchableRipple } from 'react-native-paper'
import styled from 'styled-components/native'

import { SecondaryText } from '../../components/typography'
import { useFormatters } from '../../hooks/useFormatters'
import { useToday } from '../../hooks/useToday'
import { getWeekday, listDates, type DateRange } from '../../utils/dates'

const CIRCLE_SIZE = 36
// Seven columns leave no room for larger text at a width of 320 dp.
const MAX_FONT_SCALE = 1.4

interface WeekStripProps {
    readonly week: DateRange
    readonly dayRole: 'radio' | 'checkbox'
    readonly selectedDates: readonly string[]
    readonly onPress: (date: string) => void
}

export function WeekStrip({
    week,
    dayRole,
    selectedDates,
    onPress,
}: WeekStripProps) {
    const { formatLongDate, formatWeekday } = useFormatters()
    const today = useToday()

    return (
        <Container role={dayRole === 'radio' ? 'radiogroup' : 'group'}>
            {listDates(week).map((date) => {
                const isSelected = selectedDates.includes(date)
                return (
                    <Day
                        key={date}
                        borderless
                        role={dayRole}
                        aria-checked={isSelected}
                        aria-label={formatLongDate(date)}
                        onPress={() => onPress(date)}
                    >
                        <DayContent>
                            <SecondaryText
                                variant="labelMedium"
                                maxFontSizeMultiplier={MAX_FONT_SCALE}
                            >
                                {formatWeekday(getWeekday(date), 'narrow')}
                            </SecondaryText>
                            <Circle
                                $isSelected={isSelected}
                                $isToday={date === today}
                            >
                                <DayNumber
                                    variant="titleSmall"
                                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                                    $isSelected={isSelected}
                                >
                                    {getDate(parseISO(date))}
                                </DayNumber>
                            </Circle>
                        </DayContent>
                    </Day>
                )
            })}
        </Container>
    )
}

const Container = styled.View`
    flex-direction: row;
`

const Day = styled(TouchableRipple)`
    flex: 1;
    border-radius: ${({ theme }) => theme.radius.chip}px;
`

const DayContent = styled.View`
    align-items: center;
    gap: 2px;
`

const Circle = styled.View<{
    readonly $isSelected: boolean
    readonly $isToday: boolean
}>`
    align-items: center;
    justify-content: center;
    width: ${CIRCLE_SIZE}px;
    height: ${CIRCLE_SIZE}px;
    border: 1px solid
        ${({ theme, $isToday }) => ($isToday ? theme.colors.primary : 'transparent')};
    border-radius: ${CIRCLE_SIZE / 2}px;
    background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : 'transparent')};
`

const DayNumber = styled(Text)<{ readonly $isSelected: boolean }>`
    color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'onPrimary' : 'onSurface']};
`
