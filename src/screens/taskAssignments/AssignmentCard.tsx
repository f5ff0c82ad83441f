import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import type { TaskAssignment } from '../../api/generated'
import { Card } from '../../components/Card'
import { IconText } from '../../components/IconText'
import { SpreadRow, WrappingRow } from '../../components/layout'
import { TaskFacts } from '../tasks/TaskFacts'
import { AssignmentStatusChip } from './AssignmentStatusChip'
import { useAssignmentText } from './useAssignmentText'

interface AssignmentCardProps {
    readonly assignment: TaskAssignment
}

export function AssignmentCard({ assignment }: AssignmentCardProps) {
    const { t } = useTranslation()
    const { audience, dates } = useAssignmentText(assignment)
    const { title, description, checklist } = assignment

    return (
        <Card>
            <SpreadRow>
                <Text variant="titleMedium">{title}</Text>
                <AssignmentStatusChip assignment={assignment} />
            </SpreadRow>
            <IconText icon="account-multiple-outline" text={audience} />
            <TaskFacts task={assignment} />
            <WrappingRow>
                <IconText icon="calendar-today" text={dates} />
                {checklist.length > 0 && (
                    <IconText
                        icon="format-list-checks"
                        text={t('taskAssignments.itemCount', {
                            count: checklist.length,
                        })}
                    />
                )}
            </WrappingRow>
            {description ? (
                <Text variant="bodyMedium">{description}</Text>
            ) : null}
        </Card>
    )
}
