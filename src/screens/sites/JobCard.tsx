import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'

import {
    useCreateJobTaskMutation,
    useUpdateJobMutation,
    useUpdateJobTaskMutation,
    type Job,
} from '../../api/generated'
import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { NameSheet } from '../../components/NameSheet'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { jobTasksQuery } from '../../store/offline/clocking'
import { RenamableRow } from './RenamableRow'
import { sortActiveFirst } from './sortActiveFirst'

interface JobCardProps {
    readonly job: Job
}

export function JobCard({ job }: JobCardProps) {
    const { t } = useTranslation()
    const { data: allTasks = [] } = useOfflineQuery(jobTasksQuery)
    const [updateJob] = useUpdateJobMutation()
    const [createJobTask] = useCreateJobTaskMutation()
    const [updateJobTask] = useUpdateJobTaskMutation()
    const sheet = useDisclosure()
    const tasks = sortActiveFirst(
        allTasks.filter((task) => task.job_id === job.id),
    )

    return (
        <ListCard>
            <RenamableRow
                kind="jobs"
                record={job}
                onChange={(patchedJobRequest) =>
                    updateJob({ id: job.id, patchedJobRequest }).unwrap()
                }
            />
            {job.active && (
                <>
                    {tasks.map((task) => (
                        <RenamableRow
                            key={task.id}
                            kind="tasks"
                            record={task}
                            onChange={(patchedJobTaskRequest) =>
                                updateJobTask({
                                    id: task.id,
                                    patchedJobTaskRequest,
                                }).unwrap()
                            }
                        />
                    ))}
                    <AddTaskButton
                        icon="plus"
                        accessibilityLabel={t('sites.tasks.addTo', {
                            name: job.name,
                        })}
                        onPress={sheet.open}
                    >
                        {t('sites.tasks.add')}
                    </AddTaskButton>
                </>
            )}
            {sheet.isOpen && (
                <NameSheet
                    title={t('sites.tasks.add')}
                    label={t('sites.tasks.name')}
                    onSave={(name) =>
                        createJobTask({
                            jobTaskRequest: { job_id: job.id, name },
                        }).unwrap()
                    }
                    onClose={sheet.close}
                />
            )}
        </ListCard>
    )
}

// The margin aligns the label with the task names.
const AddTaskButton = styled(Button)`
    align-self: flex-start;
    margin-left: 30px;
`
