import type { ReactNode } from 'react'

import { QueryState, type QueryResult } from './QueryState'
import { Screen } from './Screen'

interface RecordLoaderProps<Data> {
    readonly title: string
    readonly query: QueryResult<Data>
    /** Returns a whole screen, such as a FormScreen whose default values come from the record. */
    readonly children: (data: Data) => ReactNode
}

/** Shows a titled loading or error screen until the record has loaded. */
export function RecordLoader<Data>({
    title,
    query,
    children,
}: RecordLoaderProps<Data>) {
    if (query.currentData !== undefined) {
        return <>{children(query.currentData)}</>
    }
    return (
        <Screen title={title}>
            <QueryState query={query}>{() => null}</QueryState>
        </Screen>
    )
}
