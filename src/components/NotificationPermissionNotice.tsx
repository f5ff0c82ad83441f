import { useTranslation } from 'react-i18next'

import { useAsyncAction } from '../hooks/useAsyncAction'
import { useIsAdmin } from '../hooks/useIsAdmin'
import { useNotificationAccess } from '../hooks/useNotificationAccess'
import { useAppSelector } from '../store/hooks'
import { myRemindersQuery } from '../store/offline/checklists'
import { Notice } from './Notice'

/** iOS shows its prompt only once, so it is offered with a reason, when there is something to notify. */
export function NotificationPermissionNotice() {
    const { t } = useTranslation()
    const isAdmin = useIsAdmin()
    const reminders = useAppSelector(myRemindersQuery.selectData)
    const { access, requestAccess } = useNotificationAccess()
    const { run } = useAsyncAction(requestAccess)

    if (
        access?.permission !== 'undetermined' ||
        !(isAdmin || reminders?.length)
    ) {
        return null
    }
    return (
        <Notice
            tone="primary"
            icon="bell-ring-outline"
            message={t(
                isAdmin ? 'reminders.adminReason' : 'reminders.employeeReason',
            )}
            action={{ label: t('reminders.turnOn'), onPress: run }}
        />
    )
}
