import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { Shift } from '../../api/generated'
import { Button } from '../../components/Button'
import { IconText } from '../../components/IconText'
import { Column } from '../../components/layout'
import { Notice } from '../../components/Notice'
import { ProgressBar } from '../../components/ProgressBar'
import { useFormatters } from '../../hooks/useFormatters'
import { useNow } from '../../hooks/useNow'
import { isClockOutMissing } from '../../services/clockRules'
import type { ClockState } from '../../store/clockState'
import { useAppSelector } from '../../store/hooks'
import { jobsQuery, jobTasksQuery } from '../../store/offline/clocking'
import { joinDetails } from '../../utils/details'
import TrackingNotice from '../tracking/TrackingNotice'
import { ActivityButtons } from './ActivityButtons'
import { ClockButton, ClockCardFrame } from './ClockCardParts'
import { ClockStatusChip } from './ClockStatusChip'
import { RunningTimer } from './RunningTimer'

interface ClockStateProps {
    readonly clockState: ClockState
}

function openClockFlow() {
    router.navigate('/clock')
}

function useCaption({
    start,
    shift,
    isOnBreak,
    activityStart,
}: ClockState): string {
    const { t } = useTranslation()
    const { formatTime } = useFormatters()

    if (isOnBreak) {
        return t('home.caption.break', { start: formatTime(activityStart) })
    }
    return shift
        ? t('home.caption.shift', {
              start: formatTime(start),
              end: formatTime(shift.end),
          })
        : t('home.caption.job', { start: formatTime(start) })
}

function ShiftProgress({ shift }: Readonly<{ shift: Shift }>) {
    const { t } = useTranslation()
    const start = Date.parse(shift.start)
    const progress = (useNow() - start) / (Date.parse(shift.end) - start)

    return (
        <ProgressBar
            tone="success"
            progress={progress}
            label={t('home.shift.progress')}
        />
    )
}

function MissingClockOutNotice({ clockState: { start } }: ClockStateProps) {
    const { t } = useTranslation()
    const { formatDateTime } = useFormatters()

    if (!isClockOutMissing(start, useNow())) {
        return null
    }
    return (
        <Notice
            tone="warning"
            icon="clock-alert-outline"
            message={t('home.finishTime.prompt', {
                start: formatDateTime(start),
            })}
            action={{
                label: t('home.finishTime.answer'),
                onPress: openClockFlow,
            }}
        />
    )
}

export function ClockedInCard({ clockState }: ClockStateProps) {
    const { t } = useTranslation()
    const caption = useCaption(clockState)
    const job = useAppSelector(jobsQuery.selectData)?.find(
        ({ id }) => id === clockState.job_id,
    )
    const task = useAppSelector(jobTasksQuery.selectData)?.find(
        ({ id }) => id === clockState.task_id,
    )

    return (
        <>
            <MissingClockOutNotice clockState={clockState} />
            <ClockCardFrame
                caption={caption}
                statusChip={<ClockStatusChip clockState={clockState} />}
            >
                <Column $gap="sm">
                    <RunningTimer clockState={clockState} />
                    {clockState.shift && (
                        <ShiftProgress shift={clockState.shift} />
                    )}
                    <IconText
                        icon="map-marker-outline"
                        text={joinDetails(
                            clockState.site_name,
                            job?.name,
                            task?.name,
                        )}
                    />
                </Column>
                <ActivityButtons clockState={clockState} />
                {clockState.isOnBreak ? (
                    <Button
                        mode="contained-tonal"
                        icon="logout"
                        onPress={openClockFlow}
                    >
                        {t('home.out.button')}
                    </Button>
                ) : (
                    <ClockButton
                        icon="logout"
                        label={t('home.out.button')}
                        onPress={openClockFlow}
                    />
                )}
                <TrackingNotice />
            </ClockCardFrame>
        </>
    )
}
