import type { IncidentRequest } from '../../../api/generated'
import { i18n } from '../../../i18n/i18n'
import type { QueueItemKind } from '../queueItemKind'

const incident: QueueItemKind<IncidentRequest> = {
    path: '/incidents',
    describe: () => ({
        icon: 'alert-outline',
        title: i18n.t('incidents.queueTitle'),
    }),
}

export const incidentQueueKinds = { incident }
