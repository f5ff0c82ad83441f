import { checklistOfflineQueries } from './checklists'
import { clockingOfflineQueries } from './clocking'
import type { OfflineQuery } from './defineOfflineQuery'
import { documentOfflineQueries } from './documents'
import { feedOfflineQueries } from './feed'
import { reportOfflineQueries } from './reports'

/** In order of priority: the last queries are the first to be left out of a full cache. */
export const OFFLINE_QUERIES: readonly OfflineQuery<unknown>[] = [
    ...clockingOfflineQueries,
    ...checklistOfflineQueries,
    ...feedOfflineQueries,
    ...documentOfflineQueries,
    ...reportOfflineQueries,
]
