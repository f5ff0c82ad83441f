import { useTranslation } from 'react-i18next'

import type {
    CombinedReport,
    CombineStatus,
    DailyReport,
    MissingSubcontractor,
} from '../../api/generated'
import { CardSectionList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { IconAvatar } from '../../components/IconAvatar'
import { IconButton } from '../../components/IconButton'
import { ListRow } from '../../components/ListRow'
import { SummaryCard } from '../../components/SummaryCard'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useFormatters } from '../../hooks/useFormatters'
import {
    getCombinedReportTitle,
    sumHeadcount,
} from '../../services/pdf/combinedReportTemplate'
import { joinDetails } from '../../utils/details'
import { DailyReportRow } from './DailyReportRow'
import { useShareCombinedReport } from './useShareCombinedReport'

type StatusItem = CombinedReport | DailyReport | MissingSubcontractor

interface CombineStatusListProps {
    readonly status: CombineStatus
    readonly onRefresh: () => unknown
}

function CombinedReportRow({
    combinedReport,
}: Readonly<{ combinedReport: CombinedReport }>) {
    const { t } = useTranslation()
    const sharePdf = useAsyncAction(useShareCombinedReport())
    const title = getCombinedReportTitle(combinedReport)
    const reportCount = t('reports.reportCount', {
        count: combinedReport.reports.length,
    })

    return (
        <ListRow
            title={title}
            description={joinDetails(
                reportCount,
                combinedReport.created_by_name,
            )}
            leading={<IconAvatar icon="file-pdf-box" />}
            action={
                <IconButton
                    icon="share-variant-outline"
                    label={t('reports.combine.share', { title })}
                    loading={sharePdf.isRunning}
                    onPress={() => sharePdf.run(combinedReport)}
                />
            }
        />
    )
}

function MissingSubcontractorRow({
    subcontractor,
}: Readonly<{ subcontractor: MissingSubcontractor }>) {
    const { t } = useTranslation()
    const { formatDate } = useFormatters()
    const { subcontractor_company, user_name, last_report_date } = subcontractor
    const lastReport =
        last_report_date === null
            ? t('reports.combine.noRecentReport')
            : t('reports.combine.lastReport', {
                  date: formatDate(last_report_date),
              })

    return (
        <ListRow
            title={subcontractor_company}
            description={joinDetails(user_name, lastReport)}
            descriptionTone={last_report_date === null ? undefined : 'warning'}
        />
    )
}

function renderStatusItem(item: StatusItem) {
    if ('supplement_number' in item) {
        return <CombinedReportRow key={item.id} combinedReport={item} />
    }
    return 'headcount' in item ? (
        <DailyReportRow report={item} />
    ) : (
        <MissingSubcontractorRow subcontractor={item} />
    )
}

export function CombineStatusList({
    status,
    onRefresh,
}: CombineStatusListProps) {
    const { t } = useTranslation()
    const { reports, missing_subcontractors, combined_reports } = status

    return (
        <CardSectionList<StatusItem>
            header={
                <SummaryCard
                    figures={[
                        {
                            label: t('reports.combine.reported'),
                            value: reports.length,
                            tone: 'success',
                        },
                        {
                            label: t('reports.combine.missing'),
                            value: missing_subcontractors.length,
                        },
                        {
                            label: t('reports.headcount'),
                            value: sumHeadcount(reports),
                        },
                    ]}
                />
            }
            sections={[
                {
                    key: 'combined',
                    title: t('reports.combine.combined'),
                    items: combined_reports,
                },
                {
                    key: 'reported',
                    title: t('reports.combine.reported'),
                    items: reports,
                },
                {
                    key: 'missing',
                    title: t('reports.combine.missing'),
                    items: missing_subcontractors,
                },
            ]}
            getKey={(item) => ('id' in item ? item.id : item.user_id)}
            renderItem={renderStatusItem}
            emptyState={
                <EmptyState
                    icon="account-hard-hat-outline"
                    title={t('reports.combine.empty.title')}
                    description={t('reports.combine.empty.description')}
                />
            }
            onRefresh={onRefresh}
        />
    )
}
