import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'

import type { ChecklistItem } from '../../api/generated'
import { useDevice } from '../../context/DeviceProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useDraft } from '../../hooks/useDraft'
import { usePhotoPicker } from '../../hooks/usePhotoPicker'
import {
    recordChecklistEvent,
    type ChecklistChange,
} from '../../services/checklistEvents'
import { useAppDispatch } from '../../store/hooks'

/** Holds the id of the item for which the camera is open. */
const CAMERA_DRAFT_NAME = 'checklistCamera'

export function useRecordEvent() {
    const dispatch = useAppDispatch()
    const { haptics } = useDevice()

    return async (item: ChecklistItem, change: ChecklistChange) => {
        const event = await dispatch(recordChecklistEvent(item, change))
        haptics.play('selection')
        return event
    }
}

/** Returns a function that ticks or unticks an item, opening the camera if it requires a photo. */
export function useToggleItem() {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const recordEvent = useRecordEvent()
    const { takePhoto } = usePhotoPicker()
    const { saveDraft, clearDraft } = useDraft<string>(CAMERA_DRAFT_NAME)
    const { run: restoreTick } = useAsyncAction(recordEvent)

    const tickWithPhoto = async (item: ChecklistItem) => {
        saveDraft(item.id)
        const [newPhoto] = await takePhoto().finally(clearDraft)
        if (newPhoto) {
            await recordEvent(item, { done: true, newPhoto })
        }
    }

    const untickItem = async (item: ChecklistItem) => {
        const latest_event = await recordEvent(item, { done: false })
        // Undo restores the note and the photo, which ticking again would not.
        showSnackbar(t('tasks.item.unticked'), {
            label: t('tasks.item.undo'),
            onPress: () =>
                restoreTick(
                    { ...item, latest_event },
                    { ...item.latest_event, done: true },
                ),
        })
    }

    return useAsyncAction((item: ChecklistItem) => {
        if (item.done) {
            return untickItem(item)
        }
        return item.requires_photo
            ? tickWithPhoto(item)
            : recordEvent(item, { done: true })
    }).run
}

/** Completes the tick whose photo was being taken when Android destroyed the activity. */
export function useInterruptedTick(checklist: readonly ChecklistItem[]): void {
    const recordEvent = useRecordEvent()
    const { recoverPendingPhotos } = usePhotoPicker()
    const { initialDraft: itemId, clearDraft } =
        useDraft<string>(CAMERA_DRAFT_NAME)

    const { run: completeTick } = useAsyncAction(
        async (item: ChecklistItem) => {
            clearDraft()
            const [newPhoto] = await recoverPendingPhotos()
            if (newPhoto) {
                await recordEvent(item, { done: true, newPhoto })
            }
        },
    )

    const resumeTick = useEffectEvent(() => {
        const item = checklist.find(({ id }) => id === itemId)
        if (item) {
            completeTick(item)
        }
    })

    useEffect(() => resumeTick(), [])
}
