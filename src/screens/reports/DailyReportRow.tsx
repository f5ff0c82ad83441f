import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { ListRow } from '../../components/ListRow'
import { joinDetails } from '../../utils/details'
import { ReportStatusChip } from './ReportStatusChip'
import type { MergedDailyReport } from './useDailyReports'

interface DailyReportRowProps {
    readonly report: MergedDailyReport
    readonly hasSiteName?: boolean
}

export function DailyReportRow({
    report,
    hasSiteName = false,
}: DailyReportRowProps) {
    const { t } = useTranslation()
    const title = report.subcontractor_company || report.author_name
    const headcount = t('reports.peopleCount', { count: report.headcount })

    return (
        <ListRow
            title={title}
            description={joinDetails(
                hasSiteName && report.site_name,
                headcount,
            )}
            trailing={<ReportStatusChip report={report} />}
            onPress={() => router.navigate(`/daily-reports/${report.id}`)}
        />
    )
}
