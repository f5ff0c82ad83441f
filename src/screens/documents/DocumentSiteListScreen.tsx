import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { SiteDocument } from '../../api/generated'
import { CardList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import type { Option } from '../../components/OptionSheet'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { useCachedFileCount } from '../../hooks/useCachedFileCount'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { useSiteOptions } from '../../hooks/useOptions'
import { siteDocumentsQuery } from '../../store/offline/documents'

interface SiteRowProps {
    readonly site: Option<string>
    readonly documents: readonly SiteDocument[]
}

function SiteRow({ site, documents }: SiteRowProps) {
    const { t } = useTranslation()
    const cachedCount = useCachedFileCount(documents)
    const fileCount = documents.length

    return (
        <ListRow
            title={site.label}
            description={
                cachedCount > 0
                    ? t('documents.cachedCount', { cachedCount, fileCount })
                    : t('documents.fileCount', { count: fileCount })
            }
            leading={<IconAvatar icon="map-marker-outline" />}
            onPress={() => router.navigate(`/site-documents/${site.value}`)}
        />
    )
}

export default function DocumentSiteListScreen() {
    const { t } = useTranslation()
    const isAdmin = useIsAdmin()
    const sites = useSiteOptions()
    const documentsQuery = useOfflineQuery(siteDocumentsQuery)

    return (
        <Screen title={t('documents.title')}>
            <QueryState query={documentsQuery}>
                {(documents) => (
                    <CardList
                        items={sites}
                        getKey={(site) => site.value}
                        renderItem={(site) => (
                            <SiteRow
                                site={site}
                                documents={documents.filter(
                                    ({ site_id }) => site_id === site.value,
                                )}
                            />
                        )}
                        emptyState={
                            <EmptyState
                                icon="file-document-multiple-outline"
                                title={t('documents.noSites.title')}
                                description={t('documents.noSites.description')}
                                action={
                                    isAdmin
                                        ? {
                                              label: t(
                                                  'documents.noSites.action',
                                              ),
                                              onPress: () =>
                                                  router.navigate('/sites/new'),
                                          }
                                        : undefined
                                }
                            />
                        }
                        onRefresh={documentsQuery.refetch}
                    />
                )}
            </QueryState>
        </Screen>
    )
}
