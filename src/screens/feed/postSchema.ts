import { z } from 'zod'

import { i18n } from '../../i18n/i18n'
import type { RemoteFile } from '../../services/documentCache'
import { POST_KINDS } from './postKinds'

export const MAX_ATTACHMENT_COUNT = 20
const MAX_TITLE_LENGTH = 200
const MAX_BODY_LENGTH = 20_000

export const postSchema = z.object({
    kind: z.enum(POST_KINDS),
    title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
    body: z.string().trim().min(1).max(MAX_BODY_LENGTH),
    site_id: z.string().nullable(),
    requires_signature: z.boolean(),
    attachments: z.array(z.custom<RemoteFile>()),
    // A post published during an upload could be locked without its attachment.
    isUploading: z.boolean().refine((isUploading): boolean => !isUploading, {
        error: () => i18n.t('feed.form.uploadRunning'),
    }),
})

export type PostValues = z.infer<typeof postSchema>

/** Returns the request fields that can still be edited after publishing. */
export function toPostContent({ kind, title, body, attachments }: PostValues) {
    return {
        kind,
        title,
        body,
        attachment_ids: attachments.map(({ file_id }) => file_id),
    }
}
