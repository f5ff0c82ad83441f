import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import type { Shift } from '../../api/generated'
import { Card, ListCard } from '../../components/Card'
import { IconText } from '../../components/IconText'
import { SpreadRow } from '../../components/layout'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { SectionHeader } from '../../components/SectionHeader'
import SiteMap from '../../components/SiteMap'
import { StatusChip } from '../../components/StatusChip'
import { NumericText, SecondaryText } from '../../components/typography'
import { UserAvatar } from '../../components/UserAvatar'
import { useCompany } from '../../hooks/useCompany'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { sitesQuery } from '../../store/offline/clocking'
import { toLocalDate } from '../../utils/dates'
import {
    formatReminder,
    formatShiftLocation,
    SHIFT_STATUS_APPEARANCE,
    sumShiftMinutes,
} from './shifts'
import { ShiftWarnings } from './ShiftWarnings'

interface ShiftProps {
    readonly shift: Shift
}

function ShiftCard({ shift }: ShiftProps) {
    const { t } = useTranslation()
    const isAdmin = useIsAdmin()
    const { timezone } = useCompany()
    const { formatLongDate, formatMinutes, formatTimeRange } = useFormatters()

    return (
        <Card>
            <SpreadRow>
                <SecondaryText variant="labelLarge">
                    {formatLongDate(toLocalDate(shift.start, timezone))}
                </SecondaryText>
                {isAdmin && (
                    <StatusChip
                        {...SHIFT_STATUS_APPEARANCE[shift.status]}
                        label={t(`schedule.statuses.${shift.status}`)}
                    />
                )}
            </SpreadRow>
            <NumericText variant="headlineSmall">
                {formatTimeRange(shift.start, shift.end)}
            </NumericText>
            <IconText
                icon="map-marker-outline"
                text={formatShiftLocation(shift)}
            />
            <IconText
                icon="timer-outline"
                text={t('schedule.duration', {
                    duration: formatMinutes(sumShiftMinutes([shift])),
                })}
            />
            <IconText
                icon="bell-outline"
                text={`${t('schedule.reminder.label')}: ${formatReminder(shift.reminder_min, t)}`}
            />
        </Card>
    )
}

export function ShiftDetails({ shift }: ShiftProps) {
    const { t } = useTranslation()
    const isAdmin = useIsAdmin()
    const site = useOfflineQuery(sitesQuery).data?.find(
        ({ id }) => id === shift.site_id,
    )

    return (
        <>
            <ShiftCard shift={shift} />
            {isAdmin && (
                <ListCard>
                    <ListRow
                        title={shift.user_name}
                        leading={<UserAvatar name={shift.user_name} />}
                        onPress={() =>
                            router.navigate(`/employees/${shift.user_id}`)
                        }
                    />
                </ListCard>
            )}
            {isAdmin && shift.status !== 'cancelled' && (
                <ShiftWarnings userIds={[shift.user_id]} intervals={[shift]} />
            )}
            {!isAdmin && shift.is_on_leave && (
                <Notice
                    tone="warning"
                    icon="beach"
                    message={t('schedule.warnings.ownLeave')}
                />
            )}
            {shift.note ? (
                <Card>
                    <SecondaryText variant="labelLarge">
                        {t('schedule.note')}
                    </SecondaryText>
                    <Text selectable variant="bodyLarge">
                        {shift.note}
                    </Text>
                </Card>
            ) : null}
            {site && (
                <>
                    <SectionHeader title={site.name} />
                    <SiteMap geofence={site} height={220} />
                </>
            )}
        </>
    )
}
