import { useTranslation } from 'react-i18next'

import { NumericText, SecondaryText } from '../../components/typography'
import { useNow } from '../../hooks/useNow'
import type { ClockState } from '../../store/clockState'
import { calculateDurations } from '../../store/mergedTimeEntries'
import { formatDuration } from '../../utils/duration'

const TICK_INTERVAL_MS = 1000

interface RunningTimerProps {
    readonly clockState: ClockState
}

/** Shows the time worked, or the length of a running break. No other component renders each second. */
export function RunningTimer({
    clockState: { entry, isOnBreak, activityStart },
}: RunningTimerProps) {
    const { t } = useTranslation()
    const now = useNow(TICK_INTERVAL_MS)
    const { totalMs, breakMs } = calculateDurations(entry, now)
    const elapsedMs = isOnBreak
        ? Math.max(0, now - Date.parse(activityStart))
        : totalMs - breakMs
    const seconds = Math.floor(elapsedMs / 1000)
    const duration = formatDuration(Math.floor(seconds / 60))

    return (
        <NumericText
            role="timer"
            aria-label={
                isOnBreak
                    ? t('home.timer.break', { duration })
                    : t('home.timer.work', { duration })
            }
            variant="displayLarge"
            maxFontSizeMultiplier={1.3}
            $tone={isOnBreak ? 'warning' : undefined}
        >
            {duration}
            <SecondaryText variant="headlineSmall">
                :{String(seconds % 60).padStart(2, '0')}
            </SecondaryText>
        </NumericText>
    )
}
