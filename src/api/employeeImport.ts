import type { StoredFile } from '../device/types'
import { baseApi, getRequestContext } from './baseApi'
import type { EmployeeImportResult } from './generated'
import { sendRequest, type ApiResult } from './sendRequest'

interface EmployeeFileRequest {
    readonly file: StoredFile
    readonly dry_run: boolean
}

/** Replaces the generated `importEmployees`, whose body is a plain object instead of FormData. */
export const { useImportEmployeeFileMutation } = baseApi.injectEndpoints({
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
                    { url: '/employees/import', method: 'POST', body },
                    context,
                )
                return result as ApiResult<EmployeeImportResult>
            },
            invalidatesTags: (_result, _error, { dry_run }) =>
                dry_run ? [] : ['employees'],
        }),
    }),
})
