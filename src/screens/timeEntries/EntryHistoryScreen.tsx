import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import {
    type FormAnswer,
    useGetTimeEntryQuery,
    useListTimeEntryRevisionsQuery,
} from '../../api/generated'
import { ListCard } from '../../components/Card'
import { CardSectionList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { ListRow } from '../../components/ListRow'
import { PhotoThumbnail } from '../../components/PhotoGrid'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { SectionHeader } from '../../components/SectionHeader'
import { RevisionRow } from './RevisionRow'

interface AnswerRowProps {
    readonly answer: FormAnswer
}

function AnswerRow({ answer: { label, type, value } }: AnswerRowProps) {
    const { t, i18n } = useTranslation()

    if (type === 'photo' && typeof value === 'string') {
        return (
            <ListRow
                title={label}
                trailing={
                    <PhotoThumbnail photo={{ id: value }} label={label} />
                }
            />
        )
    }

    const formatValue = () => {
        if (typeof value === 'boolean') {
            return t(
                value ? 'timeEntries.history.yes' : 'timeEntries.history.no',
            )
        }
        if (typeof value === 'number') {
            return value.toLocaleString(i18n.language, {
                useGrouping: false,
                maximumFractionDigits: 20,
            })
        }
        return value ?? t('timeEntries.history.noAnswer')
    }
    return <ListRow title={label} description={formatValue()} />
}

export default function EntryHistoryScreen() {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const revisionsQuery = useListTimeEntryRevisionsQuery({ id })
    const clockEvents =
        useGetTimeEntryQuery({ id }).data?.evidence.clock_events ?? []
    const answerRows = clockEvents.flatMap((event) =>
        event.form_answers.map((answer) => (
            <AnswerRow key={`${event.id}/${answer.key}`} answer={answer} />
        )),
    )

    return (
        <Screen title={t('timeEntries.history.title')}>
            <QueryState query={revisionsQuery}>
                {({ results }) => (
                    <CardSectionList
                        header={
                            answerRows.length > 0 && (
                                <>
                                    <SectionHeader
                                        title={t('timeEntries.history.answers')}
                                    />
                                    <ListCard>{answerRows}</ListCard>
                                </>
                            )
                        }
                        sections={[
                            {
                                key: 'revisions',
                                title: t('timeEntries.history.changes'),
                                items: results,
                            },
                        ]}
                        getKey={(revision) => revision.id}
                        renderItem={(revision) => (
                            <RevisionRow revision={revision} />
                        )}
                        emptyState={
                            <EmptyState
                                icon="history"
                                title={t('timeEntries.history.emptyTitle')}
                                description={t(
                                    'timeEntries.history.emptyDescription',
                                )}
                            />
                        }
                        onRefresh={revisionsQuery.refetch}
                    />
                )}
            </QueryState>
        </Screen>
    )
}
