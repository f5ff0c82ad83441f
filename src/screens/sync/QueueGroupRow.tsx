import type { ReactNode } from 'react'

import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { SecondaryText } from '../../components/typography'
import { useFormatters } from '../../hooks/useFormatters'
import type { QueueItemGroup } from '../../store/syncQueue/selectors'
import { CardButtons } from '../timeEntries/CardButtons'
import { describeQueueGroup } from './describeQueueGroup'

interface QueueGroupRowProps {
    readonly group: QueueItemGroup
    /** Shown below a failed item's message. */
    readonly actions?: ReactNode
}

export function QueueGroupRow({ group, actions }: QueueGroupRowProps) {
    const { icon, title, description } = describeQueueGroup(
        group,
        useFormatters(),
    )
    const { failure } = group.firstItem

    return (
        <>
            <ListRow
                title={title}
                description={description}
                leading={
                    <IconAvatar
                        icon={icon}
                        tone={failure ? 'error' : 'secondary'}
                    />
                }
            >
                {failure && (
                    <SecondaryText variant="bodyMedium" $tone="error">
                        {failure.message}
                    </SecondaryText>
                )}
            </ListRow>
            {failure && actions ? <CardButtons>{actions}</CardButtons> : null}
        </>
    )
}
