import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import styled from 'styled-components/native'

import { ListCard } from '../../../components/Card'
import { FieldFrame } from '../../../components/form/FieldFrame'
import {
    useField,
    type Field,
    type FieldProps,
} from '../../../components/form/useField'
import { IconButton } from '../../../components/IconButton'
import { Row } from '../../../components/layout'
import { useCompany } from '../../../hooks/useCompany'
import { useFormatters } from '../../../hooks/useFormatters'
import { useToday } from '../../../hooks/useToday'
import { toggleValue } from '../../../utils/arrays'
import {
    addCalendarDays,
    DAYS_PER_WEEK,
    getWeekRange,
} from '../../../utils/dates'
import { WeekStrip } from '../WeekStrip'

/** Holds YYYY-MM-DD dates in ascending order, which may span several weeks. */
export function DatesField<Values extends FieldValues>(
    props: FieldProps<Values>,
) {
    const { t } = useTranslation()
    const { first_weekday } = useCompany()
    const { formatDateRange, formatDay } = useFormatters()
    const today = useToday()
    const field: Field<string[]> = useField(props)
    const [visibleDate, setVisibleDate] = useState(field.value[0] ?? today)
    const week = getWeekRange(visibleDate, first_weekday)

    const toggleDate = (date: string) =>
        field.onChange(
            toggleValue(field.value, date).sort((first, second) =>
                first.localeCompare(second),
            ),
        )

    return (
        <FieldFrame
            label={props.label}
            helperText={field.value.map(formatDay).join(', ')}
            errorMessage={field.errorMessage}
        >
            <Calendar>
                <Row>
                    <IconButton
                        icon="chevron-left"
                        label={t('common.period.previous.week')}
                        onPress={() =>
                            setVisibleDate(
                                addCalendarDays(visibleDate, -DAYS_PER_WEEK),
                            )
                        }
                    />
                    <WeekLabel variant="titleMedium">
                        {formatDateRange(week)}
                    </WeekLabel>
                    <IconButton
                        icon="chevron-right"
                        label={t('common.period.next.week')}
                        onPress={() =>
                            setVisibleDate(
                                addCalendarDays(visibleDate, DAYS_PER_WEEK),
                            )
                        }
                    />
                </Row>
                <WeekStrip
                    week={week}
                    dayRole="checkbox"
                    selectedDates={field.value}
                    onPress={toggleDate}
                />
            </Calendar>
        </FieldFrame>
    )
}

const Calendar = styled(ListCard)`
    padding: 0px ${({ theme }) => theme.spacing.xs}px
        ${({ theme }) => theme.spacing.md}px;
`

const WeekLabel = styled(Text)`
    flex: 1;
    text-align: center;
`
