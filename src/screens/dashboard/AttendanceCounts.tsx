import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import styled, { useTheme } from 'styled-components/native'

import type { Dashboard } from '../../api/generated'
import { Icon } from '../../components/Icon'
import { Column, Row, WrappingRow } from '../../components/layout'
import { StatusChip } from '../../components/StatusChip'
import { NumericText } from '../../components/typography'
import { MIN_TOUCH_SIZE } from '../../theme/theme'
import { getToneColors } from '../../theme/tones'
import {
    ATTENDANCE_APPEARANCE,
    countPeople,
    type AttendanceStatus,
} from './attendance'

const TILE_STATUSES = ['working', 'late', 'absent', 'early_leave'] as const
const CHIP_STATUSES = ['not_arrived', 'on_leave'] as const

interface CountTileProps {
    readonly status: AttendanceStatus
    readonly count: number
    readonly onPress: () => void
}

interface AttendanceCountsProps {
    readonly dashboard: Dashboard
    readonly onSelect: (status: AttendanceStatus) => void
}

function CountTile({ status, count, onPress }: CountTileProps) {
    const { t } = useTranslation()
    const { tone, icon } = ATTENDANCE_APPEARANCE[status]
    const { container, onContainer } = getToneColors(useTheme(), tone)
    const label = t(`dashboard.statuses.${status}`)

    return (
        <Tile
            borderless
            role="button"
            aria-label={`${label}: ${count}`}
            style={{ backgroundColor: container }}
            onPress={onPress}
        >
            <View>
                <TileHeader>
                    <NumericText
                        variant="displaySmall"
                        style={{ color: onContainer }}
                    >
                        {count}
                    </NumericText>
                    <Icon source={icon} color={onContainer} />
                </TileHeader>
                <Text variant="labelLarge" style={{ color: onContainer }}>
                    {label}
                </Text>
            </View>
        </Tile>
    )
}

export function AttendanceCounts({
    dashboard,
    onSelect,
}: AttendanceCountsProps) {
    const { t } = useTranslation()

    return (
        <Column $gap="xs">
            <TileGrid>
                {TILE_STATUSES.map((status) => (
                    <CountTile
                        key={status}
                        status={status}
                        count={countPeople(dashboard, status)}
                        onPress={() => onSelect(status)}
                    />
                ))}
            </TileGrid>
            <WrappingRow>
                {CHIP_STATUSES.map((status) => (
                    <ChipButton
                        key={status}
                        borderless
                        role="button"
                        onPress={() => onSelect(status)}
                    >
                        <StatusChip
                            {...ATTENDANCE_APPEARANCE[status]}
                            label={t(`dashboard.counts.${status}`, {
                                total: countPeople(dashboard, status),
                            })}
                        />
                    </ChipButton>
                ))}
            </WrappingRow>
        </Column>
    )
}

const TileGrid = styled(WrappingRow)`
    align-items: stretch;
`

const Tile = styled(TouchableRipple)`
    flex-basis: 45%;
    flex-grow: 1;
    padding: ${({ theme }) => theme.spacing.sm}px
        ${({ theme }) => theme.spacing.lg}px
        ${({ theme }) => theme.spacing.md}px;
    border-radius: ${({ theme }) => theme.radius.card}px;
`

const TileHeader = styled(Row)`
    justify-content: space-between;
`

const ChipButton = styled(TouchableRipple)`
    justify-content: center;
    min-height: ${MIN_TOUCH_SIZE}px;
    border-radius: ${({ theme }) => theme.radius.chip}px;
`
