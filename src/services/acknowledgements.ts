import { randomUUID } from 'expo-crypto'

import type { Employee, Post } from '../api/generated'
import type { UploadFile } from '../api/media'
import type { AppThunk } from '../store/types'
import { enqueueItem } from './syncQueue/enqueueItem'

export function acknowledgePost(
    post: Post,
    signer: Pick<Employee, 'id' | 'name'>,
    signature: UploadFile | null,
): AppThunk {
    return enqueueItem({
        kind: 'acknowledgement',
        payload: {
            id: randomUUID(),
            post_id: post.id,
            post_revision: post.revision,
            user_id: signer.id,
            at: new Date().toISOString(),
            signature_id: signature?.id ?? null,
        },
        label: `${post.title} · ${signer.name}`,
        files: signature ? [signature] : [],
    })
}
