import { useTranslation } from 'react-i18next'
import { Text, TouchableRipple } from 'react-native-paper'
import { styled } from 'styled-components/native'

import { useDisclosure } from '../hooks/useDisclosure'
import { useFormatters } from '../hooks/useFormatters'
import type { Period, PeriodUnit } from '../hooks/usePeriod'
import { MIN_TOUCH_SIZE } from '../theme/theme'
import { addCalendarDays, DAYS_PER_WEEK } from '../utils/dates'
import { Button } from './Button'
import { DateTimeDialog } from './DateTimeDialog'
import { IconButton } from './IconButton'
import { Row } from './layout'
import { SegmentedControl } from './SegmentedControl'

interface PeriodProps {
    readonly period: Period
}

export function PeriodUnitControl({ period }: PeriodProps) {
    const { t } = useTranslation()

    return (
        <SegmentedControl<PeriodUnit>
            options={[
                { value: 'day', label: t('common.period.day') },
                { value: 'week', label: t('common.period.week') },
            ]}
            value={period.unit}
            onChange={period.setUnit}
        />
    )
}

export function PeriodSwitcher({ period }: PeriodProps) {
    const { t } = useTranslation()
    const { formatDate, formatDateRange } = useFormatters()
    const datePicker = useDisclosure()
    const { unit, date, range, setDate } = period
    const stepDays = unit === 'week' ? DAYS_PER_WEEK : 1
    const label = unit === 'week' ? formatDateRange(range) : formatDate(date)

    return (
        <Container $gap="xs">
            <IconButton
                icon="chevron-left"
                label={t(`common.period.previous.${unit}`)}
                onPress={() => setDate(addCalendarDays(date, -stepDays))}
            />
            <DateButton
                borderless
                role="button"
                aria-label={t('common.period.pickDate', { period: label })}
                onPress={datePicker.open}
            >
                <DateLabel variant="titleMedium">{label}</DateLabel>
            </DateButton>
            <IconButton
                icon="chevron-right"
                label={t(`common.period.next.${unit}`)}
                onPress={() => setDate(addCalendarDays(date, stepDays))}
            />
            <Button
                compact
                mode="contained-tonal"
                contentStyle={{ paddingHorizontal: 10 }}
                onPress={() => setDate(null)}
            >
                {t('common.today')}
            </Button>
            {datePicker.isOpen && (
                <DateTimeDialog
                    mode="date"
                    title={t(`common.period.${unit}`)}
                    value={date}
                    onConfirm={(pickedDate) => {
                        datePicker.close()
                        setDate(pickedDate)
                    }}
                    onCancel={datePicker.close}
                />
            )}
        </Container>
    )
}

const Container = styled(Row)`
    margin-left: -${({ theme }) => theme.spacing.md}px;
`

const DateButton = styled(TouchableRipple)`
    flex: 1;
    justify-content: center;
    min-height: ${MIN_TOUCH_SIZE}px;
    border-radius: ${({ theme }) => theme.radius.chip}px;
`

const DateLabel = styled(Text)`
    text-align: center;
`
