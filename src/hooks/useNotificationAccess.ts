import { useEffect, useState } from 'react'

import { useDevice } from '../context/DeviceProvider'
import type { NotificationsAdapter } from '../device/notifications'
import type { PermissionStatus } from '../device/types'
import { useAppDispatch } from '../store/hooks'
import { myRemindersQuery } from '../store/offline/checklists'
import { createEmitter } from '../utils/emitter'

interface NotificationAccess {
    readonly permission: PermissionStatus
    readonly hasExactAlarms: boolean
}

// Several mounted screens show the permission, and one prompt must update all of them.
const promptClosings = createEmitter<undefined>()

async function readAccess(
    notifications: NotificationsAdapter,
): Promise<NotificationAccess> {
    return {
        permission: await notifications.getPermission(),
        hasExactAlarms: await notifications.canScheduleExactAlarms(),
    }
}

/** `access` is undefined until first read. `requestAccess` opens the prompt or the system settings. */
export function useNotificationAccess() {
    const { notifications, lifecycle, system } = useDevice()
    const dispatch = useAppDispatch()
    const [access, setAccess] = useState<NotificationAccess>()

    useEffect(() => {
        const refreshAccess = () =>
            void readAccess(notifications).then(setAccess)
        const removeForegroundListener =
            lifecycle.addForegroundListener(refreshAccess)
        const removePromptListener = promptClosings.addListener(refreshAccess)
        refreshAccess()
        return () => {
            removeForegroundListener()
            removePromptListener()
        }
    }, [notifications, lifecycle])

    const requestAccess = async () => {
        if (access?.permission === 'undetermined') {
            await notifications.requestPermission()
        } else if (access?.permission === 'denied') {
            await system.openSettings()
        } else {
            await notifications.requestExactAlarms()
        }
        promptClosings.emit(undefined)
        // startReminderSync reads the permission again on every refetch.
        void dispatch(myRemindersQuery.refetch())
    }

    return { access, requestAccess }
}
