import { useGetDailyReportQuery, type DailyReport } from '../../api/generated'
import type { UploadFile } from '../../api/media'
import { useCurrentUser } from '../../hooks/useCurrentUser'
import { usePagedList } from '../../hooks/usePagedList'
import { toDailyReport } from '../../services/dailyReports'
import { useAppSelector } from '../../store/hooks'
import { myDailyReportsQuery } from '../../store/offline/reports'
import { selectQueuedItems } from '../../store/syncQueue/selectors'
import { mergeById } from '../../utils/mergeById'

export interface MergedDailyReport extends DailyReport {
    readonly isUnsent?: boolean
    readonly localFiles?: readonly UploadFile[]
}

/** Returns the user's stored and queued reports, which need no connection. */
function useLocalReports(): MergedDailyReport[] {
    const user = useCurrentUser()
    const storedReports = useAppSelector(myDailyReportsQuery.selectData)
    const items = useAppSelector((state) =>
        selectQueuedItems(state, 'dailyReport'),
    )
    const queuedReports = items.map((item) => ({
        ...toDailyReport(item, user),
        isUnsent: item.syncState === 'pending',
        localFiles: item.files,
    }))
    queuedReports.reverse()
    return mergeById([storedReports, queuedReports])
}

export function useDailyReports(siteId: string | undefined) {
    const query = usePagedList('listDailyReports', { siteId })
    const localReports = useLocalReports().filter(
        (report) => !siteId || report.site_id === siteId,
    )
    const reports = mergeById<MergedDailyReport>([query.data, localReports])
    reports.sort((first, second) => second.date.localeCompare(first.date))

    return {
        ...query,
        currentData: query.data || reports.length > 0 ? reports : undefined,
    }
}

export function useDailyReport(id: string) {
    const localReport = useLocalReports().find((report) => report.id === id)
    const query = useGetDailyReportQuery(
        { id },
        { skip: localReport !== undefined },
    )
    const report: MergedDailyReport | undefined =
        localReport ?? query.currentData

    return { ...query, data: report, currentData: report }
}
