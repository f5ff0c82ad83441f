import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { SiteDocument } from '../../api/generated'
import { CardList } from '../../components/CardList'
import { DocumentRow } from '../../components/DocumentRow'
import { EmptyState } from '../../components/EmptyState'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { sitesQuery } from '../../store/offline/clocking'
import { siteDocumentsQuery } from '../../store/offline/documents'
import { AddDocumentButton, RemoveDocumentButton } from './DocumentButtons'
import { OfflineCard } from './OfflineCard'

interface DocumentListProps {
    readonly documents: readonly SiteDocument[]
    readonly onRefresh: () => unknown
}

function DocumentList({ documents, onRefresh }: DocumentListProps) {
    const { t } = useTranslation()
    const isAdmin = useIsAdmin()

    return (
        <CardList
            items={documents}
            getKey={({ id }) => id}
            header={
                documents.length > 0 && <OfflineCard documents={documents} />
            }
            renderItem={(siteDocument) => (
                // The key keeps a recycled cell from inheriting another file's download state.
                <DocumentRow
                    key={siteDocument.id}
                    file={siteDocument}
                    title={siteDocument.title}
                    action={
                        isAdmin && (
                            <RemoveDocumentButton siteDocument={siteDocument} />
                        )
                    }
                />
            )}
            emptyState={
                <EmptyState
                    icon="file-document-multiple-outline"
                    title={t('documents.empty.title')}
                    description={t(
                        isAdmin
                            ? 'documents.empty.admin'
                            : 'documents.empty.employee',
                    )}
                />
            }
            onRefresh={onRefresh}
        />
    )
}

export default function SiteDocumentsScreen() {
    const { t } = useTranslation()
    const { siteId } = useLocalSearchParams<{ siteId: string }>()
    const isAdmin = useIsAdmin()
    const site = useOfflineQuery(sitesQuery).data?.find(
        ({ id }) => id === siteId,
    )
    const documentsQuery = useOfflineQuery(siteDocumentsQuery)

    return (
        <Screen
            title={site?.name ?? t('documents.title')}
            footer={isAdmin && <AddDocumentButton siteId={siteId} />}
        >
            <QueryState query={documentsQuery}>
                {(documents) => (
                    <DocumentList
                        documents={documents.filter(
                            ({ site_id }) => site_id === siteId,
                        )}
                        onRefresh={documentsQuery.refetch}
                    />
                )}
            </QueryState>
        </Screen>
    )
}
