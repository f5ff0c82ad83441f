import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CardSectionList } from './CardList'
import { QueryState, type QueryResult } from './QueryState'

interface ArchivableListProps<Item> {
    readonly query: QueryResult<readonly Item[]>
    readonly emptyState: ReactElement
    readonly renderItem: (item: Item) => ReactNode
}

/** Lists the active records, then the archived ones under their own heading. */
export function ArchivableList<
    Item extends { readonly id: string; readonly active: boolean },
>({ query, emptyState, renderItem }: ArchivableListProps<Item>) {
    const { t } = useTranslation()

    return (
        <QueryState query={query}>
            {(items) => (
                <CardSectionList
                    sections={[
                        {
                            key: 'active',
                            items: items.filter((item) => item.active),
                        },
                        {
                            key: 'archived',
                            title: t('sites.archive.status'),
                            items: items.filter((item) => !item.active),
                        },
                    ]}
                    getKey={(item) => item.id}
                    renderItem={renderItem}
                    emptyState={emptyState}
                    onRefresh={query.refetch}
                />
            )}
        </QueryState>
    )
}
