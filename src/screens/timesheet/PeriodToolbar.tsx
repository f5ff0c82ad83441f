import { Toolbar } from '../../components/layout'
import {
    PeriodSwitcher,
    PeriodUnitControl,
} from '../../components/PeriodSwitcher'
import type { Period } from '../../hooks/usePeriod'

interface PeriodToolbarProps {
    readonly period: Period
}

export function PeriodToolbar({ period }: PeriodToolbarProps) {
    return (
        <Toolbar>
            <PeriodUnitControl period={period} />
            <PeriodSwitcher period={period} />
        </Toolbar>
    )
}
