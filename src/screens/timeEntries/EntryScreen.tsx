import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { type TimeEntry, useGetTimeEntryQuery } from '../../api/generated'
import { IconButton } from '../../components/IconButton'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { myTimeEntriesQuery } from '../../store/offline/clocking'
import { EntryActions, openEntryEditor } from './EntryActions'
import { EntryEvidence } from './EntryEvidence'
import { EntryOverview } from './EntryOverview'
import { TaskTotals } from './TaskTotals'
import { useReviewMode } from './useReviewMode'

function isEditable({ status }: TimeEntry, isAdmin: boolean): boolean {
    return status === 'open' ? isAdmin : status !== 'approved'
}

export default function EntryScreen() {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const isAdmin = useIsAdmin()
    const detailQuery = useGetTimeEntryQuery({ id })
    const offlineEntry = useOfflineQuery(myTimeEntriesQuery).data?.find(
        (entry) => entry.id === id,
    )
    const entry = detailQuery.currentData ?? offlineEntry
    const reviewMode = useReviewMode()

    return (
        <Screen
            title={
                isAdmin && entry
                    ? entry.user_name
                    : t('timeEntries.entry.title')
            }
            actions={
                <>
                    {entry && isEditable(entry, isAdmin) && (
                        <IconButton
                            icon="pencil-outline"
                            label={t('timeEntries.form.editTitle')}
                            onPress={() => openEntryEditor(id)}
                        />
                    )}
                    {reviewMode.isActive && (
                        <IconButton
                            icon="skip-next-outline"
                            label={t('timeEntries.review.skip')}
                            onPress={reviewMode.skipEntry}
                        />
                    )}
                </>
            }
            footer={
                entry &&
                (isAdmin || entry.status === 'rejected') && (
                    <EntryActions
                        key={id}
                        entry={entry}
                        onDecided={
                            reviewMode.isActive
                                ? reviewMode.showNextEntry
                                : undefined
                        }
                    />
                )
            }
        >
            <QueryState<TimeEntry>
                query={{ ...detailQuery, currentData: entry }}
            >
                {(loadedEntry) => (
                    <ScrollContent key={id} onRefresh={detailQuery.refetch}>
                        <EntryOverview
                            entry={loadedEntry}
                            evidence={detailQuery.currentData?.evidence}
                        />
                        <QueryState isInline query={detailQuery}>
                            {(detail) => <EntryEvidence entry={detail} />}
                        </QueryState>
                        <TaskTotals totals={loadedEntry.task_totals} />
                    </ScrollContent>
                )}
            </QueryState>
        </Screen>
    )
}
