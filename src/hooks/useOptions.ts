import { useListEmployeesQuery } from '../api/generated'
import { sitesQuery } from '../store/offline/clocking'
import { useOfflineQuery } from './useOfflineQuery'

interface NamedRecord {
    readonly id: string
    readonly name: string
    readonly active: boolean
}

/** Lists the active records, and the archived one with `currentId`, which a form may still hold. */
export function toOptions(
    records: readonly NamedRecord[] = [],
    currentId: string | null = null,
) {
    return records
        .filter(({ id, active }) => active || id === currentId)
        .map(({ id, name }) => ({ value: id, label: name }))
}

export function useSiteOptions(currentId?: string | null) {
    return toOptions(useOfflineQuery(sitesQuery).data, currentId)
}

export function useEmployeeOptions(currentId?: string | null) {
    return toOptions(useListEmployeesQuery({}).data?.results, currentId)
}
