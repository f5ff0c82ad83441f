import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'

import {
    findPreselectedShift,
    isClockOutMissing,
} from '../../services/clockRules'
import { selectClockState, type ClockState } from '../../store/clockState'
import { useAppStore } from '../../store/hooks'
import { selectMergedTimeEntries } from '../../store/mergedTimeEntries'
import { myShiftsQuery } from '../../store/offline/clocking'
import type { RootState } from '../../store/types'
import { CaptureFlow } from './CaptureFlow'
import { buildShiftTarget, type ClockTarget } from './clockTarget'
import { FinishTimeStep, type FinishTimeFields } from './FinishTimeStep'
import { TargetStep } from './TargetStep'

function findPreselectedTarget(state: RootState): ClockTarget | null {
    const shifts = myShiftsQuery.selectData(state) ?? []
    const shift = findPreselectedShift(
        shifts,
        selectMergedTimeEntries(state),
        Date.now(),
    )
    return shift ? buildShiftTarget(shift) : null
}

function ClockInFlow() {
    const store = useAppStore()
    const { step } = useLocalSearchParams<{ step?: 'choose' }>()
    const [target, setTarget] = useState(() =>
        step === 'choose' ? null : findPreselectedTarget(store.getState()),
    )

    if (target === null) {
        return <TargetStep onSelect={setTarget} />
    }
    const { site_name, ...fields } = target
    return (
        <CaptureFlow siteName={site_name} fields={{ type: 'in', ...fields }} />
    )
}

function ClockOutFlow({ clockState }: Readonly<{ clockState: ClockState }>) {
    const { in_event_id, site_id, site_name, start } = clockState
    const [finishTime, setFinishTime] = useState<FinishTimeFields | null>(() =>
        isClockOutMissing(start, Date.now()) ? null : {},
    )

    if (finishTime === null) {
        return (
            <FinishTimeStep
                clockState={clockState}
                onContinue={setFinishTime}
            />
        )
    }
    return (
        <CaptureFlow
            siteName={site_name}
            fields={{ type: 'out', in_event_id, site_id, ...finishTime }}
        />
    )
}

/** Clocks out if an entry is open, and in otherwise. */
export default function ClockScreen() {
    const store = useAppStore()
    // Read once, because saving the event changes the clock state while the flow is still shown.
    const [clockState] = useState(() => selectClockState(store.getState()))

    return clockState ? (
        <ClockOutFlow clockState={clockState} />
    ) : (
        <ClockInFlow />
    )
}
