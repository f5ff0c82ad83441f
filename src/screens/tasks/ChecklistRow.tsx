import { useTranslation } from 'react-i18next'
import { TouchableRipple } from 'react-native-paper'
import { styled } from 'styled-components/native'

import { Icon } from '../../components/Icon'
import { IconButton } from '../../components/IconButton'
import { ListRow } from '../../components/ListRow'
import { MediaImage } from '../../components/MediaImage'
import { PhotoThumbnail } from '../../components/PhotoGrid'
import type { MergedChecklistItem } from '../../store/mergedTaskItems'
import { MIN_TOUCH_SIZE } from '../../theme/theme'
import { joinDetails } from '../../utils/details'
import { useToggleItem } from './useChecklistActions'
import { useTaskText } from './useTaskText'

interface ChecklistRowProps {
    readonly item: MergedChecklistItem
    readonly dueOn: string
    readonly onOpen: (itemId: string) => void
}

interface ItemActionProps extends Omit<ChecklistRowProps, 'dueOn'> {
    readonly onTakePhoto: () => void
}

function useItemDescription(
    item: MergedChecklistItem,
    dueOn: string,
): string | undefined {
    const { t } = useTranslation()
    const { describeInstant } = useTaskText()

    if (!item.latest_event?.done) {
        return item.requires_photo ? t('tasks.item.photoRequired') : undefined
    }
    const { at, note, photo_id } = item.latest_event
    return joinDetails(
        describeInstant(at, dueOn),
        photo_id && t('tasks.item.photoAdded'),
        note && t('tasks.item.quotedNote', { note }),
        item.isUnsent ? t('tasks.item.waitingToSend') : null,
    )
}

function CheckboxIcon({ isChecked }: Readonly<{ isChecked: boolean }>) {
    return isChecked ? (
        <Icon source="checkbox-marked" size={26} tone="primary" />
    ) : (
        <Icon source="checkbox-blank-outline" size={26} />
    )
}

function ItemAction({ item, onOpen, onTakePhoto }: ItemActionProps) {
    const { t } = useTranslation()
    const photoId = item.latest_event?.photo_id
    const label = t('tasks.item.openDetails', { text: item.text })

    if (item.done && photoId) {
        return (
            <ThumbnailButton
                borderless
                role="button"
                aria-label={label}
                onPress={() => onOpen(item.id)}
            >
                <MediaImage
                    media={{ id: photoId, path: item.photoPath }}
                    label={t('tasks.item.photoOf', { text: item.text })}
                    style={{ width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE }}
                />
            </ThumbnailButton>
        )
    }
    if (item.requires_photo) {
        return (
            <IconButton
                icon="camera-outline"
                tone="primary"
                label={t('tasks.item.takePhotoOf', { text: item.text })}
                onPress={onTakePhoto}
            />
        )
    }
    return (
        <IconButton
            icon={item.isUnsent ? 'cloud-upload-outline' : 'dots-vertical'}
            label={label}
            onPress={() => onOpen(item.id)}
        />
    )
}

/** An item of the user's own task. */
export function ChecklistRow({ item, dueOn, onOpen }: ChecklistRowProps) {
    const description = useItemDescription(item, dueOn)
    const toggleItem = useToggleItem()

    return (
        <ListRow
            role="checkbox"
            aria-checked={item.done}
            title={item.text}
            titleLineLimit={0}
            description={description}
            leading={<CheckboxIcon isChecked={item.done} />}
            action={
                <ItemAction
                    item={item}
                    onOpen={onOpen}
                    onTakePhoto={() => toggleItem(item)}
                />
            }
            onPress={() => toggleItem(item)}
        />
    )
}

/** An item of someone else's task, or one that an edit has replaced. */
export function ReadOnlyChecklistRow({
    item,
    dueOn,
    onOpen,
}: ChecklistRowProps) {
    const { t } = useTranslation()
    const description = useItemDescription(item, dueOn)
    const photoId = item.latest_event?.photo_id

    return (
        <ListRow
            title={item.text}
            titleLineLimit={0}
            description={
                item.done
                    ? description
                    : joinDetails(t('tasks.item.notTicked'), description)
            }
            leading={
                item.done ? (
                    <Icon source="check-circle" tone="success" />
                ) : (
                    <Icon source="circle-outline" />
                )
            }
            action={
                photoId ? (
                    <ThumbnailFrame>
                        <PhotoThumbnail
                            photo={{ id: photoId }}
                            label={t('tasks.item.photoOf', { text: item.text })}
                        />
                    </ThumbnailFrame>
                ) : undefined
            }
            onPress={item.latest_event ? () => onOpen(item.id) : undefined}
        />
    )
}

const ThumbnailFrame = styled.View`
    margin-right: ${({ theme }) => theme.spacing.md}px;
`

const ThumbnailButton = styled(TouchableRipple)`
    margin-right: ${({ theme }) => theme.spacing.md}px;
    border-radius: ${({ theme }) => theme.radius.chip}px;
`
