import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
    useGetUnreadAlertCountQuery,
    useMarkAllAlertsReadMutation,
    type Alert,
} from '../../api/generated'
import { CardSectionList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { FilterBar, FilterChip, ToggleChip } from '../../components/FilterChip'
import { IconButton } from '../../components/IconButton'
import { QueryState } from '../../components/QueryState'
import { SiteFilterChip } from '../../components/RecordFilterChips'
import { Screen } from '../../components/Screen'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useCompany } from '../../hooks/useCompany'
import { useFormatters } from '../../hooks/useFormatters'
import { usePagedList } from '../../hooks/usePagedList'
import { useToday } from '../../hooks/useToday'
import { toLocalDate } from '../../utils/dates'
import { groupBy } from '../../utils/groupBy'
import { AlertRow } from './AlertRow'

const ALERT_KINDS: readonly Alert['kind'][] = [
    'missed_clock',
    'outside_fence',
    'left_site',
]

function MarkAllReadButton() {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const { data } = useGetUnreadAlertCountQuery()
    const [markAllAlertsRead] = useMarkAllAlertsReadMutation()
    const markAllAction = useAsyncAction(async () => {
        await markAllAlertsRead().unwrap()
        showSnackbar(t('alerts.markedAllRead'))
    })

    return (
        <IconButton
            icon="check-all"
            label={t('alerts.markAllRead')}
            disabled={data?.unread_count === 0}
            loading={markAllAction.isRunning}
            onPress={markAllAction.run}
        />
    )
}

export default function AlertsScreen() {
    const { t } = useTranslation()
    const { timezone } = useCompany()
    const { formatLongDate } = useFormatters()
    const today = useToday()
    const [isUnreadOnly, setIsUnreadOnly] = useState(false)
    const [kind, setKind] = useState<Alert['kind']>()
    const [siteId, setSiteId] = useState<string>()
    const alertsQuery = usePagedList('listAlerts', {
        kind,
        siteId,
        read: isUnreadOnly ? false : undefined,
    })

    const hasFilter = isUnreadOnly || kind !== undefined || siteId !== undefined
    const getAlertDate = (alert: Alert) => toLocalDate(alert.at, timezone)

    return (
        <Screen title={t('alerts.title')} actions={<MarkAllReadButton />}>
            <FilterBar>
                <ToggleChip
                    label={t('alerts.unread')}
                    isSelected={isUnreadOnly}
                    onChange={setIsUnreadOnly}
                />
                <FilterChip
                    label={t('alerts.kind')}
                    allLabel={t('alerts.allKinds')}
                    options={ALERT_KINDS.map((value) => ({
                        value,
                        label: t(`alerts.kinds.${value}`),
                    }))}
                    value={kind}
                    onChange={setKind}
                />
                <SiteFilterChip value={siteId} onChange={setSiteId} />
            </FilterBar>
            <QueryState query={alertsQuery}>
                {(alerts) => (
                    <CardSectionList
                        sections={[...groupBy(alerts, getAlertDate)].map(
                            ([date, items]) => ({
                                key: date,
                                title:
                                    date === today
                                        ? t('common.today')
                                        : formatLongDate(date),
                                items,
                            }),
                        )}
                        getKey={(alert) => alert.id}
                        renderItem={(alert) => (
                            <AlertRow
                                alert={alert}
                                displayedDate={getAlertDate(alert)}
                            />
                        )}
                        emptyState={
                            <EmptyState
                                icon="bell-check-outline"
                                tone="success"
                                title={t('alerts.empty.title')}
                                description={t(
                                    hasFilter
                                        ? 'alerts.empty.filtered'
                                        : 'alerts.empty.description',
                                )}
                            />
                        }
                        isLoadingMore={alertsQuery.isFetchingNextPage}
                        onRefresh={alertsQuery.refetch}
                        onEndReached={alertsQuery.fetchNextPage}
                    />
                )}
            </QueryState>
        </Screen>
    )
}
