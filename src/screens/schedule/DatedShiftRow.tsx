import { getDate } from 'date-fns/getDate'
import { parseISO } from 'date-fns/parseISO'
import { router } from 'expo-router'
import { Text } from 'react-native-paper'
import styled, { useTheme } from 'styled-components/native'

import type { Shift } from '../../api/generated'
import { Icon } from '../../components/Icon'
import { ListRow } from '../../components/ListRow'
import { useCompany } from '../../hooks/useCompany'
import { useFormatters } from '../../hooks/useFormatters'
import { useToday } from '../../hooks/useToday'
import { getWeekday, toLocalDate } from '../../utils/dates'
import { formatShiftLocation, isOvernight } from './shifts'

interface DateBadgeProps {
    readonly date: string
}

interface DatedShiftRowProps {
    readonly shift: Shift
}

function DateBadge({ date }: DateBadgeProps) {
    const { colors } = useTheme()
    const { formatWeekday } = useFormatters()
    const isToday = useToday() === date
    const color = isToday ? colors.onPrimary : colors.onSecondaryContainer

    return (
        <BadgeFrame
            style={{
                backgroundColor: isToday
                    ? colors.primary
                    : colors.secondaryContainer,
            }}
        >
            <Text variant="labelSmall" style={{ color }}>
                {formatWeekday(getWeekday(date), 'short')}
            </Text>
            <Text variant="titleMedium" style={{ color }}>
                {getDate(parseISO(date))}
            </Text>
        </BadgeFrame>
    )
}

/** A row in a list of one person's shifts. */
export function DatedShiftRow({ shift }: DatedShiftRowProps) {
    const { timezone } = useCompany()
    const { formatTimeRange } = useFormatters()

    return (
        <ListRow
            title={formatTimeRange(shift.start, shift.end)}
            description={formatShiftLocation(shift)}
            leading={<DateBadge date={toLocalDate(shift.start, timezone)} />}
            trailing={
                isOvernight(shift, timezone) ? (
                    <Icon source="weather-night" size={20} />
                ) : undefined
            }
            onPress={() => router.navigate(`/shifts/${shift.id}`)}
        />
    )
}

const BadgeFrame = styled.View`
    align-items: center;
    min-width: 44px;
    padding: ${({ theme }) => theme.spacing.xs}px;
    padding-bottom: 2px;
    border-radius: ${({ theme }) => theme.spacing.md}px;
`
