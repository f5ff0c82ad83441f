import { useTranslation } from 'react-i18next'

import { Button, ButtonRow } from '../../components/Button'
import { SelectSheet } from '../../components/SelectSheet'
import { useDevice } from '../../context/DeviceProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useActiveJobs, type JobWithTasks } from '../../hooks/useActiveJobs'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useDisclosure } from '../../hooks/useDisclosure'
import {
    recordActivityEvent,
    type ActivityFields,
} from '../../services/clocking'
import type { ClockState } from '../../store/clockState'
import { useAppDispatch } from '../../store/hooks'
import { ClockButton } from './ClockCardParts'

const DOUBLE_TAP_INTERVAL_MS = 700

interface ActivityButtonsProps {
    readonly clockState: ClockState
}

/** Returns one option for each of the job's tasks, and one for the job alone. */
function listJobOptions(job: JobWithTasks, noTaskLabel: string) {
    return [
        ...job.tasks.map((task) => ({
            value: task.id,
            label: task.name,
            description: job.name,
            job_id: job.id,
            task_id: task.id,
        })),
        {
            value: job.id,
            label: job.name,
            description: noTaskLabel,
            job_id: job.id,
            task_id: null,
        },
    ]
}

function hasJustToggledBreak({ start, activityStart }: ClockState): boolean {
    return (
        activityStart !== start &&
        Math.abs(Date.now() - Date.parse(activityStart)) <
            DOUBLE_TAP_INTERVAL_MS
    )
}

export function ActivityButtons({ clockState }: ActivityButtonsProps) {
    const { t } = useTranslation()
    const { haptics } = useDevice()
    const dispatch = useAppDispatch()
    const showSnackbar = useSnackbar()
    const taskSheet = useDisclosure()
    const options = useActiveJobs()
        .filter((job) => job.site_id === clockState.site_id)
        .flatMap((job) => listJobOptions(job, t('home.target.noTask')))
    const currentValue = clockState.task_id ?? clockState.job_id

    const recordActivity = useAsyncAction(
        async (fields: ActivityFields, confirmation: string) => {
            await dispatch(recordActivityEvent(fields))
            haptics.play('success')
            showSnackbar(confirmation)
        },
    ).run

    const toggleBreak = () => {
        // Start break and End break replace each other, so a double tap would undo the first tap.
        if (hasJustToggledBreak(clockState)) {
            return
        }
        if (clockState.isOnBreak) {
            recordActivity({ kind: 'work' }, t('home.activity.breakEnded'))
        } else {
            recordActivity({ kind: 'break' }, t('home.activity.breakStarted'))
        }
    }

    const switchTask = (value: string | null) => {
        const option = options.find((candidate) => candidate.value === value)
        if (option && value !== currentValue) {
            const { job_id, task_id, label } = option
            recordActivity(
                { kind: 'work', job_id, task_id },
                t('home.activity.taskSwitched', { task: label }),
            )
        }
    }

    if (clockState.isOnBreak) {
        return (
            <ClockButton
                icon="play-outline"
                label={t('home.activity.endBreak')}
                onPress={toggleBreak}
            />
        )
    }
    return (
        <>
            <ButtonRow>
                <Button
                    compact
                    mode="contained-tonal"
                    icon="coffee-outline"
                    onPress={toggleBreak}
                >
                    {t('home.activity.startBreak')}
                </Button>
                {options.some(({ value }) => value !== currentValue) && (
                    <Button
                        compact
                        mode="contained-tonal"
                        icon="swap-horizontal"
                        onPress={taskSheet.open}
                    >
                        {t('home.activity.switchTask')}
                    </Button>
                )}
            </ButtonRow>
            {taskSheet.isOpen && (
                <SelectSheet
                    title={t('home.activity.switchTask')}
                    options={options}
                    value={currentValue}
                    onChange={switchTask}
                    onClose={taskSheet.close}
                />
            )}
        </>
    )
}
