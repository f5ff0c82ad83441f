import { useTranslation } from 'react-i18next'

import { Screen } from '../../components/Screen'
import { MyTaskList } from './MyTaskList'

/** An admin's own tasks, since an admin's Tasks tab is the board. */
export default function MyTasksScreen() {
    const { t } = useTranslation()

    return (
        <Screen title={t('tasks.myTasks')}>
            <MyTaskList />
        </Screen>
    )
}
