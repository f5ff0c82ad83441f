import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { ListCard } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { useToday } from '../../hooks/useToday'
import { useAppSelector } from '../../store/hooks'
import { selectMyTaskItems } from '../../store/mergedTaskItems'
import { filterDueItems } from './taskState'

/** Opens an admin's own tasks. It renders nothing for an admin who has none. */
export function MyTasksLink() {
    const { t } = useTranslation()
    const today = useToday()
    const taskItems = useAppSelector(selectMyTaskItems) ?? []
    const dueCount = filterDueItems(taskItems, today).length

    if (taskItems.length === 0) {
        return null
    }
    return (
        <ListCard>
            <ListRow
                title={t('tasks.myTasks')}
                description={
                    dueCount > 0
                        ? t('tasks.dueCount', { count: dueCount })
                        : t('tasks.nothingDue')
                }
                leading={<IconAvatar icon="account-check-outline" />}
                onPress={() => router.push('/my-tasks')}
            />
        </ListCard>
    )
}
