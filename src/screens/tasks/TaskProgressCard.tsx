import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import type { TaskItem } from '../../api/generated'
import { Card } from '../../components/Card'
import { IconText } from '../../components/IconText'
import { SpreadRow } from '../../components/layout'
import { ProgressBar } from '../../components/ProgressBar'
import { NumericText } from '../../components/typography'
import { TaskFacts } from './TaskFacts'
import { TaskStateChip } from './TaskStateChip'

/** The header truncates a longer title on a small phone. */
const MAX_HEADER_TITLE_LENGTH = 22

interface TaskProgressCardProps {
    readonly taskItem: TaskItem
    readonly showsAssignee: boolean
}

export function TaskProgressCard({
    taskItem,
    showsAssignee,
}: TaskProgressCardProps) {
    const { t } = useTranslation()
    const { title, done_count, item_count, description } = taskItem

    return (
        <Card>
            {title.length > MAX_HEADER_TITLE_LENGTH && (
                <Text variant="titleMedium">{title}</Text>
            )}
            <SpreadRow>
                <NumericText variant="headlineSmall" aria-live="polite">
                    {t('tasks.progressDone', { done_count, item_count })}
                </NumericText>
                <TaskStateChip taskItem={taskItem} />
            </SpreadRow>
            <ProgressBar
                progress={done_count / item_count}
                tone={taskItem.status === 'done' ? 'success' : 'primary'}
                label={t('tasks.progress', { done_count, item_count })}
            />
            {showsAssignee && (
                <IconText
                    icon="account-outline"
                    text={taskItem.assignee_name}
                />
            )}
            <TaskFacts task={taskItem} />
            {description ? (
                <Text variant="bodyMedium">{description}</Text>
            ) : null}
        </Card>
    )
}
