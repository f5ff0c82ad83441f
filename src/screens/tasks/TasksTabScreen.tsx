import { useTranslation } from 'react-i18next'

import { TabScreen } from '../../components/Screen'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import TaskBoardScreen from '../taskAssignments/TaskBoardScreen'
import { MyTaskList } from './MyTaskList'

export default function TasksTabScreen() {
    const { t } = useTranslation()
    const isAdmin = useIsAdmin()

    return isAdmin ? (
        <TaskBoardScreen />
    ) : (
        <TabScreen title={t('tasks.title')}>
            <MyTaskList />
        </TabScreen>
    )
}
