import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { hasErrorCode } from '../../api/errors'
import { useGetShiftQuery } from '../../api/generated'
import { EmptyState } from '../../components/EmptyState'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { myShiftsQuery } from '../../store/offline/clocking'
import { ShiftFooterActions, ShiftHeaderActions } from './ShiftActions'
import { ShiftDetails } from './ShiftDetails'

export default function ShiftScreen() {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const isAdmin = useIsAdmin()
    const shiftQuery = useGetShiftQuery({ id })
    const storedShift = useOfflineQuery(myShiftsQuery).data?.find(
        (shift) => shift.id === id,
    )

    if (hasErrorCode(shiftQuery.error, 'not_found')) {
        return (
            <Screen title={t('schedule.shift')}>
                <EmptyState
                    icon="calendar-remove-outline"
                    title={t('schedule.removed.title')}
                    description={t('schedule.removed.description')}
                />
            </Screen>
        )
    }

    const shift = shiftQuery.currentData ?? storedShift
    const isEditable = isAdmin && shift && shift.status !== 'cancelled'

    return (
        <Screen
            title={t('schedule.shift')}
            actions={isEditable && <ShiftHeaderActions shift={shift} />}
            footer={isEditable && <ShiftFooterActions shift={shift} />}
        >
            <QueryState query={{ ...shiftQuery, currentData: shift }}>
                {(loadedShift) => (
                    <ScrollContent onRefresh={shiftQuery.refetch}>
                        <ShiftDetails shift={loadedShift} />
                    </ScrollContent>
                )}
            </QueryState>
        </Screen>
    )
}
