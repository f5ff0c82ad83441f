import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import styled from 'styled-components/native'

import { invalidateResources } from '../../api/baseApi'
import { WrappingRow } from '../../components/layout'
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice'
import { QueryState } from '../../components/QueryState'
import { SiteFilterChip } from '../../components/RecordFilterChips'
import { TabScreen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import { StatusChip } from '../../components/StatusChip'
import { useCompany } from '../../hooks/useCompany'
import { useFormatters } from '../../hooks/useFormatters'
import { useToday } from '../../hooks/useToday'
import { selectIsLive } from '../../store/connectivity'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { FirstRunCard } from '../firstRun/FirstRunCard'
import { useDashboard, type AttendanceStatus } from './attendance'
import { AttendanceCounts } from './AttendanceCounts'
import { PendingReviews } from './PendingReviews'
import { RecentAlerts } from './RecentAlerts'
import { SystemWarning } from './SystemWarning'

const SECTION_RESOURCES = [
    'alerts',
    'leave-requests',
    'refused-clock-events',
    'system-status',
    'time-entries',
]

interface ConnectionChipProps {
    readonly updatedAt: number | undefined
}

/** Without the live connection, the chip shows the age of the counts. */
function ConnectionChip({ updatedAt }: ConnectionChipProps) {
    const { t } = useTranslation()
    const { formatTime } = useFormatters()
    const isLive = useAppSelector(selectIsLive)

    if (isLive) {
        return (
            <StatusChip
                tone="success"
                icon="access-point"
                label={t('dashboard.live')}
            />
        )
    }
    return updatedAt ? (
        <StatusChip
            tone="secondary"
            icon="update"
            label={t('dashboard.updatedAt', { time: formatTime(updatedAt) })}
        />
    ) : null
}

export default function DashboardScreen() {
    const dispatch = useAppDispatch()
    const company = useCompany()
    const today = useToday()
    const { formatLongDate } = useFormatters()
    const [siteId, setSiteId] = useState<string>()
    const dashboardQuery = useDashboard(siteId)

    const openList = (status: AttendanceStatus) =>
        router.navigate({
            pathname: '/attendance',
            params: { status, site_id: siteId },
        })

    const refreshDashboard = () => {
        dispatch(invalidateResources(SECTION_RESOURCES))
        return dashboardQuery.refetch()
    }

    return (
        <TabScreen title={company.name}>
            <ScrollContent onRefresh={refreshDashboard}>
                <SystemWarning />
                <NotificationPermissionNotice />
                <FirstRunCard />
                <DateRow>
                    <DateText variant="bodyLarge">
                        {formatLongDate(dashboardQuery.data?.date ?? today)}
                    </DateText>
                    <SiteFilterChip value={siteId} onChange={setSiteId} />
                    <ConnectionChip
                        updatedAt={dashboardQuery.fulfilledTimeStamp}
                    />
                </DateRow>
                <QueryState query={dashboardQuery} isInline>
                    {(dashboard) => (
                        <>
                            <AttendanceCounts
                                dashboard={dashboard}
                                onSelect={openList}
                            />
                            <RecentAlerts
                                siteId={siteId}
                                date={dashboard.date}
                            />
                            <PendingReviews siteId={siteId} />
                        </>
                    )}
                </QueryState>
            </ScrollContent>
        </TabScreen>
    )
}

// The negative margin offsets the transparent part of the filter chip's touch target.
const DateRow = styled(WrappingRow)`
    row-gap: 0px;
    margin: -6px 0px;
`

const DateText = styled(Text)`
    flex-grow: 1;
`
