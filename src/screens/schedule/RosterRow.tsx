import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { Licence, Shift } from '../../api/generated'
import { Icon } from '../../components/Icon'
import { IconText } from '../../components/IconText'
import { ListRow } from '../../components/ListRow'
import { StatusChip } from '../../components/StatusChip'
import { UserAvatar } from '../../components/UserAvatar'
import { useCompany } from '../../hooks/useCompany'
import { useFormatters } from '../../hooks/useFormatters'
import { toLocalDate } from '../../utils/dates'
import { isOvernight, SHIFT_STATUS_APPEARANCE } from './shifts'

interface RosterRowProps {
    readonly shift: Shift
    readonly isSiteShown: boolean
    /** The licences, of any employee, that have expired by the end of the week. */
    readonly expiredLicences: readonly Licence[]
}

export function RosterRow({
    shift,
    isSiteShown,
    expiredLicences,
}: RosterRowProps) {
    const { t } = useTranslation()
    const { timezone } = useCompany()
    const { formatTimeRange } = useFormatters()

    const date = toLocalDate(shift.start, timezone)
    const times = formatTimeRange(shift.start, shift.end)
    const isDraft = shift.status === 'draft'
    const hasExpiredLicence = expiredLicences.some(
        (licence) =>
            licence.user_id === shift.user_id && licence.expires_on < date,
    )

    return (
        <ListRow
            title={shift.user_name}
            description={isSiteShown ? `${times}\n${shift.site_name}` : times}
            leading={<UserAvatar name={shift.user_name} />}
            trailing={
                <>
                    {shift.is_on_leave && (
                        <StatusChip
                            tone="warning"
                            icon="beach"
                            label={t('schedule.warnings.onLeave')}
                        />
                    )}
                    {isDraft && (
                        <StatusChip
                            {...SHIFT_STATUS_APPEARANCE.draft}
                            label={t('schedule.statuses.draft')}
                        />
                    )}
                    {!shift.is_on_leave &&
                        !isDraft &&
                        isOvernight(shift, timezone) && (
                            <Icon source="weather-night" size={20} />
                        )}
                </>
            }
            onPress={() => router.navigate(`/shifts/${shift.id}`)}
        >
            {hasExpiredLicence && (
                <IconText
                    icon="card-account-details-outline"
                    tone="error"
                    text={t('schedule.warnings.licenceExpired')}
                />
            )}
        </ListRow>
    )
}
