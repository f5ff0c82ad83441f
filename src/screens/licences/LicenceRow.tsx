import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { Licence } from '../../api/generated'
import { ListRow } from '../../components/ListRow'
import { StatusChip, type StatusAppearance } from '../../components/StatusChip'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsAdmin } from '../../hooks/useIsAdmin'

const STATUS_APPEARANCES: Record<Licence['status'], StatusAppearance> = {
    valid: { tone: 'success', icon: 'check-circle-outline' },
    expiring: { tone: 'warning', icon: 'clock-alert-outline' },
    expired: { tone: 'error', icon: 'alert-circle-outline' },
}

interface LicenceRowProps {
    readonly licence: Licence
    /** The line above the expiry date, such as the holder's name. */
    readonly subtitle: string
}

/** For an admin, the row opens the licence's form. */
export function LicenceRow({ licence, subtitle }: LicenceRowProps) {
    const { t } = useTranslation()
    const { formatDateWithYear } = useFormatters()
    const isAdmin = useIsAdmin()
    const { id, title, status, expires_on } = licence
    const expiry = t(
        status === 'expired' ? 'licences.expiredOn' : 'licences.expiresOn',
        { date: formatDateWithYear(expires_on) },
    )

    return (
        <ListRow
            title={title}
            description={subtitle ? `${subtitle}\n${expiry}` : expiry}
            trailing={
                <StatusChip
                    {...STATUS_APPEARANCES[status]}
                    label={t(`licences.statuses.${status}`)}
                />
            }
            onPress={
                isAdmin ? () => router.navigate(`/licences/${id}`) : undefined
            }
        />
    )
}
