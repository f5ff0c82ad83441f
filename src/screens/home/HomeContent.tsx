import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { Button, ButtonRow } from '../../components/Button'
import { QueryState } from '../../components/QueryState'
import { ScrollContent } from '../../components/ScrollContent'
import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { flushSyncQueue } from '../../services/syncQueue/flushSyncQueue'
import { selectClockState } from '../../store/clockState'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { myShiftsQuery, myTimeEntriesQuery } from '../../store/offline/clocking'
import { OFFLINE_QUERIES } from '../../store/offline/offlineQueries'
import { DueTodaySection } from '../tasks/DueTodaySection'
import { HomeTotalsCard } from '../timesheet/HomeTotalsCard'
import { ClockedInCard } from './ClockedInCard'
import { ClockedOutCard } from './ClockedOutCard'

function ClockCard() {
    const clockState = useAppSelector(selectClockState)
    const entriesResult = useOfflineQuery(myTimeEntriesQuery)
    const shiftsResult = useOfflineQuery(myShiftsQuery)

    if (clockState) {
        return <ClockedInCard clockState={clockState} />
    }
    // Until the entries have loaded once, the user may be clocked in from another phone.
    return (
        <QueryState<unknown>
            isInline
            query={entriesResult.data ? shiftsResult : entriesResult}
        >
            {() => <ClockedOutCard />}
        </QueryState>
    )
}

export function HomeContent() {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const isClockedIn = useAppSelector(
        (state) => selectClockState(state) !== null,
    )

    const refreshData = () => {
        void dispatch(flushSyncQueue())
        return Promise.all(
            OFFLINE_QUERIES.map((query) => dispatch(query.refetch())),
        )
    }

    return (
        <ScrollContent onRefresh={refreshData}>
            <ClockCard />
            {!isClockedIn && <HomeTotalsCard />}
            <DueTodaySection />
            {isClockedIn && <HomeTotalsCard />}
            <ButtonRow>
                <Button
                    compact
                    mode="outlined"
                    icon="alert-outline"
                    onPress={() => router.navigate('/incidents/new')}
                >
                    {t('home.incident')}
                </Button>
                <Button
                    compact
                    mode="outlined"
                    icon="file-document-edit-outline"
                    onPress={() => router.navigate('/daily-reports/new')}
                >
                    {t('home.dailyReport')}
                </Button>
            </ButtonRow>
        </ScrollContent>
    )
}
