import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useListAlertsQuery } from '../../api/generated'
import { ListCard } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { QueryState } from '../../components/QueryState'
import { SectionHeader } from '../../components/SectionHeader'
import { AlertRow } from '../alerts/AlertRow'

const RECENT_ALERT_COUNT = 2

interface RecentAlertsProps {
    readonly siteId: string | undefined
    readonly date: string
}

export function RecentAlerts({ siteId, date }: RecentAlertsProps) {
    const { t } = useTranslation()
    const alertsQuery = useListAlertsQuery({
        siteId,
        pageSize: RECENT_ALERT_COUNT,
    })

    return (
        <>
            <SectionHeader
                title={t('alerts.title')}
                action={{
                    label: t('common.seeAll'),
                    onPress: () => router.navigate('/alerts'),
                }}
            />
            <QueryState query={alertsQuery} isInline>
                {({ results: alerts }) => (
                    <ListCard>
                        {alerts.map((alert) => (
                            <AlertRow
                                key={alert.id}
                                alert={alert}
                                displayedDate={date}
                            />
                        ))}
                        {alerts.length === 0 && (
                            <ListRow
                                title={t('alerts.empty.title')}
                                leading={
                                    <IconAvatar
                                        icon="bell-check-outline"
                                        tone="success"
                                    />
                                }
                            />
                        )}
                    </ListCard>
                )}
            </QueryState>
        </>
    )
}
