import type { Formatters } from '../../i18n/formatters'
import { i18n } from '../../i18n/i18n'
import { describeQueueItem } from '../../store/syncQueue/queueItem'
import type { QueueItemGroup } from '../../store/syncQueue/selectors'
import { joinDetails } from '../../utils/details'

export function describeQueueGroup(
    { firstItem, ids }: QueueItemGroup,
    { formatDateTime }: Formatters,
) {
    const { icon, title } = describeQueueItem(firstItem)
    const { payload, createdAt, label } = firstItem
    const reportedEnd = 'reported_end' in payload && payload.reported_end
    const details = [
        formatDateTime('at' in payload ? payload.at : createdAt),
        label,
        reportedEnd &&
            i18n.t('sync.finishedAt', { time: formatDateTime(reportedEnd) }),
    ]

    return {
        icon,
        title:
            ids.length > 1
                ? i18n.t('sync.items.locations', { count: ids.length })
                : title,
        description: joinDetails(...details),
    }
}
