import { router, useLocalSearchParams, useNavigation } from 'expo-router'
import { CommonActions } from 'expo-router/react-navigation'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { FilterBar } from '../../components/FilterChip'
import { IconButton } from '../../components/IconButton'
import { Toolbar } from '../../components/layout'
import {
    PeriodSwitcher,
    PeriodUnitControl,
} from '../../components/PeriodSwitcher'
import { QueryState } from '../../components/QueryState'
import {
    EmployeeFilterChip,
    SiteFilterChip,
} from '../../components/RecordFilterChips'
import { TabScreen } from '../../components/Screen'
import { useCompany } from '../../hooks/useCompany'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { usePeriod, type Period } from '../../hooks/usePeriod'
import { getWeekRange } from '../../utils/dates'
import { CopyWeekSheet } from './CopyWeekSheet'
import { MyShiftList } from './MyShiftList'
import { RosterList } from './RosterList'
import { useWeekShifts, type ScheduleFilters } from './useWeekShifts'
import { WeekStrip } from './WeekStrip'

/** Shows the `date` of a notification's link, and clears it so that the same link works again. */
function useLinkedDate({ setDate }: Period): void {
    const { date } = useLocalSearchParams<{ date?: string }>()
    const navigation = useNavigation()

    useEffect(() => {
        if (date) {
            setDate(z.iso.date().safeParse(date).data ?? null)
            navigation.dispatch(CommonActions.setParams({ date: undefined }))
        }
    }, [date, navigation, setDate])
}

export default function ScheduleScreen() {
    const { t } = useTranslation()
    const isAdmin = useIsAdmin()
    const { first_weekday } = useCompany()
    const period = usePeriod(isAdmin ? 'day' : 'week')
    const filterBar = useDisclosure()
    const copySheet = useDisclosure()
    const [filters, setFilters] = useState<ScheduleFilters>({})
    useLinkedDate(period)

    const week = getWeekRange(period.date, first_weekday)
    const shiftsQuery = useWeekShifts(week, filters)

    const removeFilters = () => {
        setFilters({})
        filterBar.close()
    }

    const adminActions = (
        <>
            {filterBar.isOpen ? (
                <IconButton
                    icon="filter-variant-remove"
                    tone="primary"
                    label={t('schedule.removeFilters')}
                    onPress={removeFilters}
                />
            ) : (
                <IconButton
                    icon="filter-variant"
                    label={t('schedule.filter')}
                    onPress={filterBar.open}
                />
            )}
            <IconButton
                icon="content-copy"
                label={t('schedule.copy.title')}
                onPress={copySheet.open}
            />
        </>
    )
    const addShiftButton = {
        icon: 'plus',
        label: t('schedule.addShift'),
        onPress: () =>
            router.navigate({
                pathname: '/shifts/new',
                params: { date: period.date, ...filters },
            }),
    }

    return (
        <TabScreen
            title={t('schedule.title')}
            actions={isAdmin && adminActions}
            fab={isAdmin ? addShiftButton : undefined}
        >
            {filterBar.isOpen && (
                <FilterBar>
                    <SiteFilterChip
                        value={filters.site_id}
                        onChange={(site_id) =>
                            setFilters({ ...filters, site_id })
                        }
                    />
                    <EmployeeFilterChip
                        value={filters.user_id}
                        onChange={(user_id) =>
                            setFilters({ ...filters, user_id })
                        }
                    />
                </FilterBar>
            )}
            <Toolbar>
                <PeriodUnitControl period={period} />
                {/* The strip picks the day, so the chevrons always move by a week. */}
                <PeriodSwitcher
                    period={{ ...period, unit: 'week', range: week }}
                />
                {period.unit === 'day' && (
                    <WeekStrip
                        week={week}
                        dayRole="radio"
                        selectedDates={[period.date]}
                        onPress={period.setDate}
                    />
                )}
            </Toolbar>
            {/* The key resets the scroll position when the period changes. */}
            <QueryState
                key={`${period.unit}/${period.date}`}
                query={shiftsQuery}
            >
                {(weekShifts) =>
                    isAdmin ? (
                        <RosterList
                            weekShifts={weekShifts}
                            week={week}
                            period={period}
                            filters={filters}
                            onCopyWeek={copySheet.open}
                            onRefresh={shiftsQuery.refetch}
                        />
                    ) : (
                        <MyShiftList
                            weekShifts={weekShifts}
                            period={period}
                            onRefresh={shiftsQuery.refetch}
                        />
                    )
                }
            </QueryState>
            {copySheet.isOpen && (
                <CopyWeekSheet
                    week={week}
                    isWeekEmpty={shiftsQuery.data?.length === 0}
                    filters={filters}
                    onCopied={period.setDate}
                    onClose={copySheet.close}
                />
            )}
        </TabScreen>
    )
}
