import type { ChecklistEventRequest } from '../../../api/generated'
import { i18n } from '../../../i18n/i18n'
import type { QueueItemKind } from '../queueItemKind'

const checklistEvent: QueueItemKind<Required<ChecklistEventRequest>> = {
    path: '/checklist-events',
    describe: ({ done }) => ({
        icon: done ? 'checkbox-marked-outline' : 'checkbox-blank-outline',
        title: i18n.t(done ? 'tasks.item.ticked' : 'tasks.item.unticked'),
    }),
}

export const checklistQueueKinds = { checklistEvent }
