import type { DailyReportRequest } from '../../../api/generated'
import { i18n } from '../../../i18n/i18n'
import type { QueueItemKind } from '../queueItemKind'

const dailyReport: QueueItemKind<Required<DailyReportRequest>> = {
    path: '/daily-reports',
    describe: () => ({
        icon: 'file-document-edit-outline',
        title: i18n.t('reports.reportTitle'),
    }),
}

export const reportQueueKinds = { dailyReport }
