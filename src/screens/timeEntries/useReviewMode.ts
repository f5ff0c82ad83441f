import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'

import { MAX_PAGE_SIZE } from '../../api/pagination'
import { goBack } from '../../components/navigation/goBack'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import {
    type EntryFilters,
    parseFilterParams,
    toFilterParams,
} from './entryFilters'
import { useWaitingEntriesFetcher } from './useWaitingEntriesFetcher'

function useNextEntryFinder() {
    const fetchWaitingEntries = useWaitingEntriesFetcher()

    return async (filters: EntryFilters, skippedIds: readonly string[]) => {
        const pageSize = Math.min(skippedIds.length + 1, MAX_PAGE_SIZE)
        const entries = await fetchWaitingEntries({ ...filters, pageSize })
        return entries.find(({ id }) => !skippedIds.includes(id))
    }
}

/** Returns an action that opens, in review mode, the first waiting entry that matches its filters. */
export function useReviewStart() {
    const findNextEntry = useNextEntryFinder()

    return useAsyncAction(async (filters: EntryFilters) => {
        const entry = await findNextEntry(filters, [])
        if (entry) {
            router.push({
                pathname: '/time-entries/[id]',
                params: {
                    ...toFilterParams(filters),
                    id: entry.id,
                    mode: 'review',
                },
            })
        }
    })
}

/** In review mode, the entry screen steps through the waiting entries that match its route's filters. */
export function useReviewMode() {
    const params = useLocalSearchParams<{ id: string; mode?: string }>()
    const findNextEntry = useNextEntryFinder()
    const [skippedIds, setSkippedIds] = useState<readonly string[]>([])

    const { run: showNextEntry } = useAsyncAction(async () => {
        const entry = await findNextEntry(parseFilterParams(params), [
            ...skippedIds,
            params.id,
        ])
        if (entry) {
            router.setParams({ id: entry.id })
        } else {
            goBack()
        }
    })

    const skipEntry = () => {
        setSkippedIds([...skippedIds, params.id])
        showNextEntry()
    }

    return { isActive: params.mode === 'review', showNextEntry, skipEntry }
}
