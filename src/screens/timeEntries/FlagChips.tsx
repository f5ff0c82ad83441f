import { useTranslation } from 'react-i18next'

import type { FlagDetail } from '../../api/generated'
import { type StatusAppearance, StatusChip } from '../../components/StatusChip'
import { useFormatters } from '../../hooks/useFormatters'

const APPEARANCES: Record<FlagDetail['flag'], StatusAppearance> = {
    outside_fence: { tone: 'warning', icon: 'map-marker-alert-outline' },
    no_location: { tone: 'warning', icon: 'crosshairs-question' },
    mock_location: { tone: 'error', icon: 'incognito' },
    late_sync: { tone: 'warning', icon: 'cloud-clock-outline' },
    clock_skew: { tone: 'warning', icon: 'clock-alert-outline' },
    left_site: { tone: 'error', icon: 'map-marker-off-outline' },
    tracking_gap: { tone: 'warning', icon: 'crosshairs-off' },
    missing_clock_out: { tone: 'warning', icon: 'timer-alert-outline' },
    long_break: { tone: 'warning', icon: 'coffee-outline' },
    edited: { tone: 'warning', icon: 'pencil-outline' },
    event_conflict: { tone: 'error', icon: 'alert-outline' },
}

interface FlagChipsProps {
    readonly flag_details: readonly FlagDetail[]
}

function getSentenceKey(flag: FlagDetail['flag'], amount: number) {
    if (flag === 'clock_skew' && amount < 0) {
        return 'clock_skew_behind'
    }
    return flag === 'left_site' && amount === 0 ? 'left_site_no_duration' : flag
}

/** One chip for each flag, as a sentence with the flag's value. */
export function FlagChips({ flag_details }: FlagChipsProps) {
    const { t } = useTranslation()
    const { formatDistance, formatMinutes } = useFormatters()

    return flag_details.map(({ flag, value }) => {
        const amount = value ?? 0
        const label = t(`timeEntries.flags.${getSentenceKey(flag, amount)}`, {
            distance: formatDistance(amount),
            duration: formatMinutes(Math.abs(amount)),
        })
        return <StatusChip key={flag} {...APPEARANCES[flag]} label={label} />
    })
}
