import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '../api/errors'
import { EmptyState } from './EmptyState'
import { Toolbar } from './layout'
import { ListSkeleton } from './ListSkeleton'
import { ScrollContent } from './ScrollContent'

export interface QueryResult<Data> {
    readonly data?: Data
    readonly currentData?: Data
    readonly error?: unknown
    readonly isFetching?: boolean
    readonly refetch: () => unknown
}

interface QueryStateProps<Data> {
    readonly query: QueryResult<Data>
    /** Set inside ScrollContent, which already scrolls and has the screen's margins. */
    readonly isInline?: boolean
    readonly children: (data: Data) => ReactNode
}

/** Renders a skeleton, an error with Retry, or the data. Cached data outlives a failed refetch. */
export function QueryState<Data>({
    query,
    isInline = false,
    children,
}: QueryStateProps<Data>) {
    const { t } = useTranslation()
    // After an argument changes, RTK Query's `data` still holds the previous argument's result.
    const data = 'currentData' in query ? query.currentData : query.data

    if (data !== undefined) {
        return <>{children(data)}</>
    }
    if (query.error && !query.isFetching) {
        const errorState = (
            <EmptyState
                icon="cloud-alert-outline"
                tone="warning"
                title={t('common.loadFailed')}
                description={getErrorMessage(query.error)}
                action={{
                    label: t('common.retry'),
                    icon: 'refresh',
                    onPress: () => query.refetch(),
                }}
            />
        )
        return isInline ? (
            errorState
        ) : (
            <ScrollContent>{errorState}</ScrollContent>
        )
    }
    return isInline ? (
        <ListSkeleton />
    ) : (
        <Toolbar>
            <ListSkeleton />
        </Toolbar>
    )
}
