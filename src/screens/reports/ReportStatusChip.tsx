import { useTranslation } from 'react-i18next'

import { StatusChip, type StatusAppearance } from '../../components/StatusChip'
import type { MergedDailyReport } from './useDailyReports'

const APPEARANCES = {
    unsent: { tone: 'warning', icon: 'cloud-upload-outline' },
    sent: { tone: 'success', icon: 'check' },
    combined: { tone: 'secondary', icon: 'file-multiple-outline' },
} satisfies Record<string, StatusAppearance>

function getStatus(report: MergedDailyReport) {
    if (report.isUnsent) {
        return 'unsent'
    }
    return report.combined_into_id === null ? 'sent' : 'combined'
}

export function ReportStatusChip({
    report,
}: Readonly<{ report: MergedDailyReport }>) {
    const { t } = useTranslation()
    const status = getStatus(report)

    return (
        <StatusChip
            {...APPEARANCES[status]}
            label={t(`reports.status.${status}`)}
        />
    )
}
