import { baseApi } from '../../api/baseApi'
import type { ExportTimeEntriesApiArg } from '../../api/generated'
import { useDevice } from '../../context/DeviceProvider'
import type { DateRange } from '../../utils/dates'

const EXPORT_DIRECTORY = 'exports'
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
    const [downloadPayroll] = useDownloadPayrollMutation()

    return async (options: ExportOptions) => {
        const csv = await downloadPayroll(options).unwrap()
        const path = `${EXPORT_DIRECTORY}/hours-by-${options.group_by}-${options.start_date}-to-${options.end_date}.csv`
        await files.remove(EXPORT_DIRECTORY)
        // Decoding the response can drop the mark, without which Excel garbles accents.
        await files.writeText(
            path,
            csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv,
        )
        await sharing.shareFile({ path, mimeType: CSV_MIME_TYPE })
    }
}
