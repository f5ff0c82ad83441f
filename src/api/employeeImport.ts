import type { StoredFile } from '../device/types'
import { baseApi, getRequestContext } from './baseApi'
import type { EmployeeImportResult } from './generated'
import { sendRequest, type ApiResult } from './sendRequest'

// The server sends nothing while it stores up to 5,000 rows, which can exceed the default.
const IMPORT_IDLE_TIMEOUT_MS = 60_000

interface EmployeeFileRequest {
    readonly file: StoredFile
    readonly dry_run: boolean
}

/** Replaces the generated `importEmployees`, whose body is a plain object instead of FormData. */
export const employeeImportApi = baseApi.injectEndpoints({
    endpoints: (build) => ({
        importEmployeeFile: build.mutation<
            EmployeeImportResult,
            EmployeeFileRequest
        >({
            queryFn: async ({ file, dry_run }, api) => {
                const context = getRequestContext(api)
                const body = new FormData()
                body.append('dry_run', String(dry_run))
                context.device.files.appendToForm(body, 'file', file)
                const result = await sendRequest(
                    {
                        url: '/employees/import',
                        method: 'POST',
                        body,
                        idleTimeoutMs: IMPORT_IDLE_TIMEOUT_MS,
                    },
                    context,
                )
                return result as ApiResult<EmployeeImportResult>
            },
            invalidatesTags: (_result, _error, { dry_run }) =>
                dry_run ? [] : ['employees'],
        }),
    }),
})

export const { useImportEmployeeFileMutation } = employeeImportApi
