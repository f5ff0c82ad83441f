import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { ListCard } from '../../components/Card'
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice'
import { SectionHeader } from '../../components/SectionHeader'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { useToday } from '../../hooks/useToday'
import { useAppSelector } from '../../store/hooks'
import { selectMyTaskItems } from '../../store/mergedTaskItems'
import { PostActionRow } from '../feed/PostActionRow'
import { usePostsNeedingAction } from '../feed/usePosts'
import { TaskRow } from './TaskRow'
import { filterDueItems } from './taskState'

const MAX_TASK_COUNT = 5
const MAX_POST_COUNT = 3

export function DueTodaySection() {
    const { t } = useTranslation()
    const today = useToday()
    const isAdmin = useIsAdmin()
    const taskItems = useAppSelector(selectMyTaskItems) ?? []
    const posts = usePostsNeedingAction()
    const dueItems = filterDueItems(taskItems, today)

    return (
        <>
            <NotificationPermissionNotice />
            {dueItems.length + posts.length > 0 && (
                <>
                    <SectionHeader
                        title={t('tasks.dueToday')}
                        action={{
                            label: t('tasks.allTasks'),
                            onPress: () =>
                                router.navigate(
                                    isAdmin ? '/my-tasks' : '/tasks',
                                ),
                        }}
                    />
                    <ListCard>
                        {dueItems.slice(0, MAX_TASK_COUNT).map((taskItem) => (
                            <TaskRow key={taskItem.id} taskItem={taskItem} />
                        ))}
                        {posts.slice(0, MAX_POST_COUNT).map((post) => (
                            <PostActionRow key={post.id} post={post} />
                        ))}
                    </ListCard>
                </>
            )}
        </>
    )
}
