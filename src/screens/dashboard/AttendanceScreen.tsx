import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { CardList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { FilterBar } from '../../components/FilterChip'
import { QueryState } from '../../components/QueryState'
import { SiteFilterChip } from '../../components/RecordFilterChips'
import { Screen } from '../../components/Screen'
import {
    ATTENDANCE_APPEARANCE,
    isAttendanceStatus,
    useDashboard,
} from './attendance'
import { AttendanceRow } from './AttendanceRow'

export default function AttendanceScreen() {
    const { t } = useTranslation()
    const params = useLocalSearchParams<{ status?: string; site_id?: string }>()
    const status = isAttendanceStatus(params.status) ? params.status : 'working'
    const [siteId, setSiteId] = useState(params.site_id)
    const dashboardQuery = useDashboard(siteId)

    return (
        <Screen title={t(`dashboard.statuses.${status}`)}>
            <FilterBar>
                <SiteFilterChip value={siteId} onChange={setSiteId} />
            </FilterBar>
            <QueryState query={dashboardQuery}>
                {(dashboard) => (
                    <CardList
                        items={dashboard[status]}
                        getKey={(row) => row.shift_id ?? row.user_id}
                        renderItem={(row) => (
                            <AttendanceRow
                                row={row}
                                status={status}
                                date={dashboard.date}
                            />
                        )}
                        emptyState={
                            <EmptyState
                                icon={ATTENDANCE_APPEARANCE[status].icon}
                                title={t(`dashboard.empty.${status}`)}
                                description={t('dashboard.empty.description')}
                            />
                        }
                        onRefresh={dashboardQuery.refetch}
                    />
                )}
            </QueryState>
        </Screen>
    )
}
