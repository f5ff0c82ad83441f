import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { IconButton } from '../../components/IconButton'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { useCurrentUser } from '../../hooks/useCurrentUser'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { useToday } from '../../hooks/useToday'
import { Checklist } from './Checklist'
import { canRemindAssignee } from './taskState'
import { useRemindAssignee } from './useRemindAssignee'
import { useTaskItem } from './useTaskItem'

export default function TaskItemScreen() {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const user = useCurrentUser()
    const isAdmin = useIsAdmin()
    const today = useToday()
    const reminder = useRemindAssignee()
    const taskItemQuery = useTaskItem(id)
    const { data } = taskItemQuery
    const isOwnTask = data?.assignee_id === user.id

    return (
        <Screen
            title={data?.title ?? t('tasks.task')}
            actions={
                data &&
                isAdmin && (
                    <IconButton
                        icon="account-multiple-outline"
                        label={t('tasks.openAssignment')}
                        onPress={() =>
                            router.dismissTo(
                                `/task-assignments/${data.assignment_id}?date=${data.due_on}`,
                            )
                        }
                    />
                )
            }
            footer={
                data &&
                !isOwnTask &&
                canRemindAssignee(data, today) && (
                    <Button
                        mode="contained"
                        icon="bell-ring-outline"
                        loading={reminder.isRunning}
                        onPress={() => reminder.run(data)}
                    >
                        {t('tasks.sendReminder')}
                    </Button>
                )
            }
        >
            <QueryState query={taskItemQuery}>
                {(taskItem) => (
                    <Checklist
                        taskItem={taskItem}
                        isOwnTask={isOwnTask}
                        onRefresh={taskItemQuery.refetch}
                    />
                )}
            </QueryState>
        </Screen>
    )
}
