import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ListFilters } from '../../api/lists'
import { FilterBar, ToggleChip } from '../../components/FilterChip'
import { Toolbar } from '../../components/layout'
import { Screen } from '../../components/Screen'
import { SearchBar } from '../../components/SearchBar'
import { useDebouncedValue } from '../../hooks/useDebouncedValue'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { EmployeeList } from './EmployeeList'
import { EmployeeShortcuts } from './EmployeeShortcuts'

const GROUPS = ['admins', 'subcontractors', 'deactivated'] as const
const FILTERS_BY_GROUP = {
    everyone: { active: true },
    admins: { active: true, role: 'admin' },
    subcontractors: { active: true, isSubcontractor: true },
    deactivated: { active: false },
} satisfies Record<string, ListFilters<'listEmployees'>>

export default function EmployeeListScreen() {
    const { t } = useTranslation()
    const isAdmin = useIsAdmin()
    const [searchText, setSearchText] = useState('')
    const [selectedGroup, setSelectedGroup] =
        useState<keyof typeof FILTERS_BY_GROUP>('everyone')
    const search = useDebouncedValue(searchText.trim())
    const isFiltered = search !== '' || selectedGroup !== 'everyone'
    const addAction = {
        icon: 'plus',
        label: t('employees.add'),
        onPress: () => router.navigate('/employees/new'),
    }

    return (
        <Screen
            title={t(isAdmin ? 'employees.title' : 'employees.teamTitle')}
            fab={isAdmin ? addAction : undefined}
        >
            <Toolbar>
                <SearchBar
                    label={t('employees.search')}
                    value={searchText}
                    onChange={setSearchText}
                />
            </Toolbar>
            {isAdmin && (
                <FilterBar>
                    {GROUPS.map((group) => (
                        <ToggleChip
                            key={group}
                            label={t(`employees.groups.${group}`)}
                            isSelected={group === selectedGroup}
                            onChange={(isSelected) =>
                                setSelectedGroup(
                                    isSelected ? group : 'everyone',
                                )
                            }
                        />
                    ))}
                </FilterBar>
            )}
            <EmployeeList
                filters={{ ...FILTERS_BY_GROUP[selectedGroup], search }}
                header={isAdmin && !isFiltered && <EmployeeShortcuts />}
            />
        </Screen>
    )
}
