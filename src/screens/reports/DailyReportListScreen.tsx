import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ListCard } from '../../components/Card'
import { CardSectionList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { FilterBar } from '../../components/FilterChip'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { QueryState } from '../../components/QueryState'
import { SiteFilterChip } from '../../components/RecordFilterChips'
import { Screen } from '../../components/Screen'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { groupBy } from '../../utils/groupBy'
import { DailyReportRow } from './DailyReportRow'
import { useDailyReports, type MergedDailyReport } from './useDailyReports'

/** Opens Combine at the site and date of the newest report that is ready for it. */
function CombineLink({
    reports,
}: Readonly<{ reports: readonly MergedDailyReport[] }>) {
    const { t } = useTranslation()
    const { formatDate } = useFormatters()
    const readyReport = reports.find(
        (report) => report.is_subcontractor && report.combined_into_id === null,
    )
    const params = readyReport && {
        site_id: readyReport.site_id,
        date: readyReport.date,
    }

    return (
        <ListCard>
            <ListRow
                title={t('reports.combine.title')}
                description={
                    readyReport
                        ? t('reports.combine.ready', {
                              site: readyReport.site_name,
                              date: formatDate(readyReport.date),
                          })
                        : t('reports.combine.description')
                }
                leading={<IconAvatar icon="file-multiple-outline" />}
                onPress={() =>
                    router.navigate({ pathname: '/combined-reports', params })
                }
            />
        </ListCard>
    )
}

export default function DailyReportListScreen() {
    const { t } = useTranslation()
    const { formatLongDate } = useFormatters()
    const isAdmin = useIsAdmin()
    const [siteId, setSiteId] = useState<string>()
    const reportsQuery = useDailyReports(siteId)

    const buildSections = (reports: readonly MergedDailyReport[]) =>
        [...groupBy(reports, (report) => report.date)].map(([date, items]) => ({
            key: date,
            title: formatLongDate(date),
            items,
        }))

    return (
        <Screen
            title={t('reports.title')}
            fab={{
                icon: 'plus',
                label: t('reports.create'),
                onPress: () => router.navigate('/daily-reports/new'),
            }}
        >
            <FilterBar>
                <SiteFilterChip value={siteId} onChange={setSiteId} />
            </FilterBar>
            <QueryState query={reportsQuery}>
                {(reports) => (
                    <CardSectionList
                        sections={buildSections(reports)}
                        getKey={(report) => report.id}
                        renderItem={(report) => (
                            <DailyReportRow hasSiteName report={report} />
                        )}
                        header={isAdmin && <CombineLink reports={reports} />}
                        emptyState={
                            <EmptyState
                                icon="file-document-edit-outline"
                                title={t('reports.empty.title')}
                                description={t('reports.empty.description')}
                            />
                        }
                        isLoadingMore={reportsQuery.isFetchingNextPage}
                        onRefresh={reportsQuery.refetch}
                        onEndReached={reportsQuery.fetchNextPage}
                    />
                )}
            </QueryState>
        </Screen>
    )
}
