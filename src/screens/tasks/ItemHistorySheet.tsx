import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import {
    useListChecklistEventsQuery,
    type ChecklistItem,
} from '../../api/generated'
import { ListCard } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { PhotoThumbnail } from '../../components/PhotoGrid'
import { QueryState } from '../../components/QueryState'
import { Sheet } from '../../components/Sheet'
import { useFormatters } from '../../hooks/useFormatters'

interface ItemHistorySheetProps {
    readonly item: ChecklistItem
    /** Only the assignee can tick, so every event is theirs. */
    readonly assigneeName: string
    readonly onClose: () => void
}

export function ItemHistorySheet({
    item,
    assigneeName,
    onClose,
}: ItemHistorySheetProps) {
    const { t } = useTranslation()
    const { formatDateTime } = useFormatters()
    const eventsQuery = useListChecklistEventsQuery(
        { checklistItemId: item.id },
        { refetchOnMountOrArgChange: true },
    )

    return (
        <Sheet
            title={t('tasks.item.history')}
            subtitle={item.text}
            onClose={onClose}
        >
            <QueryState isInline query={eventsQuery}>
                {({ results: events }) => (
                    <ListCard>
                        {events.map(({ id, done, at, note, photo_id }) => (
                            <ListRow
                                key={id}
                                title={t(
                                    done
                                        ? 'tasks.item.tickedBy'
                                        : 'tasks.item.untickedBy',
                                    { name: assigneeName },
                                )}
                                description={formatDateTime(at)}
                                leading={
                                    <IconAvatar
                                        icon={done ? 'check' : 'undo'}
                                        tone={done ? 'success' : 'secondary'}
                                    />
                                }
                                trailing={
                                    photo_id && (
                                        <PhotoThumbnail
                                            photo={{ id: photo_id }}
                                            label={t('tasks.item.photoOf', {
                                                text: item.text,
                                            })}
                                        />
                                    )
                                }
                            >
                                {note ? (
                                    <Text variant="bodyMedium">{note}</Text>
                                ) : null}
                            </ListRow>
                        ))}
                    </ListCard>
                )}
            </QueryState>
        </Sheet>
    )
}
