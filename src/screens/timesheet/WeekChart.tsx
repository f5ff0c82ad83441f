import { useTranslation } from 'react-i18next'
import { TouchableRipple } from 'react-native-paper'
import styled from 'styled-components/native'

import type { DailyTotal } from '../../api/generated'
import { ListCard } from '../../components/Card'
import { NumericText, SecondaryText } from '../../components/typography'
import { useFormatters } from '../../hooks/useFormatters'
import type { Period } from '../../hooks/usePeriod'
import type { Tone } from '../../theme/tones'
import { getWeekday, listDates } from '../../utils/dates'
import { formatDuration } from '../../utils/duration'

const MAX_BAR_HEIGHT = 68
// A short day must not fill the chart just because it is the week's longest.
const MIN_SCALE_MINUTES = 8 * 60
// From 100 hours on, hours and minutes are wider than a day's column at 320 dp.
const MIN_ROUNDED_MINUTES = 100 * 60
const NO_MINUTES = { paid_minutes: 0, approved_minutes: 0 }

interface WeekChartProps {
    readonly period: Period
    readonly dailyTotals: readonly Pick<
        DailyTotal,
        'date' | 'paid_minutes' | 'approved_minutes'
    >[]
}

/** A bar for each day, with its approved part in green. Pressing a bar shows that day. */
export function WeekChart({ period, dailyTotals }: WeekChartProps) {
    const { t } = useTranslation()
    const { formatLongDate, formatWeekday } = useFormatters()
    const heightPerMinute =
        MAX_BAR_HEIGHT /
        Math.max(
            MIN_SCALE_MINUTES,
            ...dailyTotals.map(({ paid_minutes }) => paid_minutes),
        )

    const formatDayTotal = (minutes: number) =>
        minutes < MIN_ROUNDED_MINUTES
            ? formatDuration(minutes)
            : t('timesheet.chartHours', { hours: Math.round(minutes / 60) })

    const showDay = (date: string) => {
        period.setUnit('day')
        period.setDate(date)
    }

    return (
        <Container>
            {listDates(period.range).map((date) => {
                const { paid_minutes, approved_minutes } =
                    dailyTotals.find((total) => total.date === date) ??
                    NO_MINUTES
                return (
                    <DayButton
                        key={date}
                        role="button"
                        aria-label={t('timesheet.chartDay', {
                            date: formatLongDate(date),
                            total: formatDuration(paid_minutes),
                            approved: formatDuration(approved_minutes),
                        })}
                        onPress={() => showDay(date)}
                    >
                        <Day>
                            <Track>
                                <Bar>
                                    <Segment
                                        $tone="primary"
                                        style={{
                                            height:
                                                (paid_minutes -
                                                    approved_minutes) *
                                                heightPerMinute,
                                        }}
                                    />
                                    <Segment
                                        $tone="success"
                                        style={{
                                            height:
                                                approved_minutes *
                                                heightPerMinute,
                                        }}
                                    />
                                </Bar>
                            </Track>
                            <SecondaryText variant="labelMedium">
                                {formatWeekday(getWeekday(date), 'narrow')}
                            </SecondaryText>
                            <NumericText
                                variant="labelSmall"
                                numberOfLines={1}
                                adjustsFontSizeToFit
                            >
                                {paid_minutes > 0
                                    ? formatDayTotal(paid_minutes)
                                    : '–'}
                            </NumericText>
                        </Day>
                    </DayButton>
                )
            })}
        </Container>
    )
}

const Container = styled(ListCard)`
    flex-direction: row;
    padding: 0px ${({ theme }) => theme.spacing.xs}px;
`

const DayButton = styled(TouchableRipple)`
    flex: 1;
`

const Day = styled.View`
    align-items: center;
    gap: ${({ theme }) => theme.spacing.xs}px;
    padding: ${({ theme }) => theme.spacing.lg}px 0px
        ${({ theme }) => theme.spacing.sm}px;
`

const Track = styled.View`
    justify-content: flex-end;
    height: ${MAX_BAR_HEIGHT}px;
`

const Bar = styled.View`
    width: 24px;
    min-height: 3px;
    overflow: hidden;
    border-radius: 6px;
    background-color: ${({ theme }) => theme.colors.outlineVariant};
`

const Segment = styled.View<{ readonly $tone: Tone }>`
    background-color: ${({ theme, $tone }) => theme.colors[$tone]};
`
