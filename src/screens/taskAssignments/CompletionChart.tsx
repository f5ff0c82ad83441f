import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { styled } from 'styled-components/native'

import type { TaskCompletionDay } from '../../api/generated'
import { Card } from '../../components/Card'
import { Column, Row, SpreadRow } from '../../components/layout'
import { SecondaryText } from '../../components/typography'
import { useFormatters } from '../../hooks/useFormatters'
import { getWeekday } from '../../utils/dates'

const BAR_HEIGHT = 64
const EMPTY_BAR_HEIGHT = 3

interface CompletionChartProps {
    readonly days: readonly TaskCompletionDay[]
    readonly selectedDate: string
}

interface DayBarProps {
    readonly day: TaskCompletionDay
    readonly isSelected: boolean
}

function DayBar({
    day: { due_on, finished_count, assignee_count },
    isSelected,
}: DayBarProps) {
    const { t } = useTranslation()
    const { formatDate, formatWeekday } = useFormatters()
    const isDue = assignee_count > 0
    const progress = isDue
        ? t('taskAssignments.peopleDone', {
              finished_count,
              count: assignee_count,
          })
        : t('taskAssignments.detail.notDue')

    return (
        <Day
            accessible
            role="img"
            aria-label={`${formatDate(due_on)}: ${progress}`}
            $gap="xs"
        >
            <Track style={{ height: isDue ? BAR_HEIGHT : EMPTY_BAR_HEIGHT }}>
                {isDue && (
                    <Bar
                        style={{
                            height:
                                (BAR_HEIGHT * finished_count) / assignee_count,
                        }}
                    />
                )}
            </Track>
            <DayLabel
                variant="labelSmall"
                maxFontSizeMultiplier={1.3}
                $isSelected={isSelected}
            >
                {formatWeekday(getWeekday(due_on), 'narrow')}
            </DayLabel>
        </Day>
    )
}

export function CompletionChart({ days, selectedDate }: CompletionChartProps) {
    const { t } = useTranslation()
    const dueCount = days.reduce((sum, day) => sum + day.assignee_count, 0)
    const finishedCount = days.reduce((sum, day) => sum + day.finished_count, 0)

    if (dueCount === 0) {
        return null
    }
    // Rounded down, so that 100% means that nothing was missed.
    const percent = Math.floor((100 * finishedCount) / dueCount)
    return (
        <Card>
            <SpreadRow>
                <Text role="heading" variant="titleSmall">
                    {t('taskAssignments.detail.chartTitle')}
                </Text>
                <SecondaryText variant="labelLarge" $tone="success">
                    {t('taskAssignments.detail.percentDone', { percent })}
                </SecondaryText>
            </SpreadRow>
            <Bars $gap="xs">
                {days.map((day) => (
                    <DayBar
                        key={day.due_on}
                        day={day}
                        isSelected={day.due_on === selectedDate}
                    />
                ))}
            </Bars>
        </Card>
    )
}

const Bars = styled(Row)`
    align-items: flex-end;
`

const Day = styled(Column)`
    flex: 1;
`

const Track = styled.View`
    justify-content: flex-end;
    overflow: hidden;
    border-radius: ${({ theme }) => theme.spacing.xs}px;
    background-color: ${({ theme }) => theme.colors.outlineVariant};
`

const Bar = styled.View`
    background-color: ${({ theme }) => theme.colors.success};
`

const DayLabel = styled(Text)<{ readonly $isSelected: boolean }>`
    overflow: hidden;
    border-radius: ${({ theme }) => theme.radius.chip}px;
    background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : 'transparent')};
    color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'onPrimary' : 'onSurfaceVariant']};
    text-align: center;
`
