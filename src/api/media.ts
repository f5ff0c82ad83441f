import type { StoredFile } from '../device/types'
import { baseApi, getRequestContext } from './baseApi'
import type { MediaFile } from './generated'
import { sendRequest, type ApiResult, type RequestContext } from './sendRequest'

export interface UploadFile extends StoredFile {
    /** The client-made media id, which makes the upload idempotent. */
    readonly id: string
}

export async function uploadFile(file: UploadFile, context: RequestContext) {
    const body = new FormData()
    body.append('id', file.id)
    context.device.files.appendToForm(body, 'file', file)

    const result = await sendRequest(
        { url: '/media', method: 'POST', body },
        context,
    )
    return result as ApiResult<MediaFile>
}

/** Replaces the generated `uploadMedia`, whose body is a plain object instead of FormData. */
export const { useUploadFileMutation } = baseApi.injectEndpoints({
    endpoints: (build) => ({
        uploadFile: build.mutation<MediaFile, UploadFile>({
            queryFn: (file, api) => uploadFile(file, getRequestContext(api)),
        }),
    }),
})
