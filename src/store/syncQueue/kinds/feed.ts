import { z } from 'zod'

import type { AcknowledgementRequest } from '../../../api/generated'
import { i18n } from '../../../i18n/i18n'
import type { QueueItemKind } from '../queueItemKind'

const responseSchema = z.object({ post_id: z.string(), user_id: z.string() })

const acknowledgement: QueueItemKind<Required<AcknowledgementRequest>> = {
    path: '/acknowledgements',
    describe: ({ signature_id }) =>
        signature_id === null
            ? {
                  icon: 'check-circle-outline',
                  title: i18n.t('feed.acknowledgement.completed'),
              }
            : { icon: 'draw', title: i18n.t('feed.signature.completed') },
    // If the person also signed on another phone, the response is that record, with its own id.
    isExpectedResponse: (body, { post_id, user_id }) => {
        const record = responseSchema.safeParse(body).data
        return record?.post_id === post_id && record.user_id === user_id
    },
}

export const feedQueueKinds = { acknowledgement }
