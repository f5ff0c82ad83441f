import { baseApi } from '../../api/baseApi'
import type { ExportTimeEntriesApiArg } from '../../api/generated'
import { useDevice } from '../../context/DeviceProvider'
import { useCurrentUser } from '../../hooks/useCurrentUser'
import { getCacheDirectory } from '../../services/documentCache'
import type { DateRange } from '../../utils/dates'

const CSV_MIME_TYPE = 'text/csv'
const BYTE_ORDER_MARK = '\uFEFF'

export interface ExportOptions extends DateRange {
    readonly group_by: NonNullable<ExportTimeEntriesApiArg['groupBy']>
    readonly include_submitted: boolean
}

// The generated endpoint is a query, which would cache the file and expect it to be JSON.
const { useDownloadPayrollMutation } = baseApi.injectEndpoints({
    endpoints: (build) => ({
        downloadPayroll: build.mutation<string, ExportOptions>({
            query: (params) => ({
                url: '/time-entries/export',
                params,
                responseContentType: CSV_MIME_TYPE,
            }),
        }),
    }),
})

/** Returns a function that downloads the payroll CSV and opens the share sheet with it. */
export function usePayrollExport() {
    const { files, sharing } = useDevice()
    // The user's cache directory is deleted when another user signs in on this phone.
    const exportDirectory = `${getCacheDirectory(useCurrentUser().id)}/exports`
    const [downloadPayroll] = useDownloadPayrollMutation()

    return async (options: ExportOptions) => {
        const csv = await downloadPayroll(options).unwrap()
        const path = `${exportDirectory}/hours-by-${options.group_by}-${options.start_date}-to-${options.end_date}.csv`
        await files.remove(exportDirectory)
        // Decoding the response can drop the mark, without which Excel garbles accents.
        await files.writeText(
            path,
            csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv,
        )
        await sharing.shareFile({ path, mimeType: CSV_MIME_TYPE })
    }
}
