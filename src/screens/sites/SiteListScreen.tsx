import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { Site } from '../../api/generated'
import { ArchivableList } from '../../components/ArchivableList'
import { EmptyState } from '../../components/EmptyState'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { jobsQuery, sitesQuery } from '../../store/offline/clocking'

export default function SiteListScreen() {
    const { t } = useTranslation()
    const query = useOfflineQuery(sitesQuery)
    const { data: jobs = [] } = useOfflineQuery(jobsQuery)
    const addAction = {
        icon: 'plus',
        label: t('sites.add'),
        onPress: () => router.navigate('/sites/new'),
    }

    const describeSite = ({ id, radius_m }: Site) =>
        t('sites.summary', {
            count: jobs.filter((job) => job.active && job.site_id === id)
                .length,
            radius_m,
        })

    return (
        <Screen title={t('sites.title')} fab={addAction}>
            <ArchivableList
                query={query}
                emptyState={
                    <EmptyState
                        icon="map-marker-radius-outline"
                        title={t('sites.empty.title')}
                        description={t('sites.empty.description')}
                    />
                }
                renderItem={(site) => (
                    <ListRow
                        title={site.name}
                        description={describeSite(site)}
                        leading={
                            <IconAvatar icon="map-marker-radius-outline" />
                        }
                        onPress={() => router.navigate(`/sites/${site.id}`)}
                    />
                )}
            />
        </Screen>
    )
}
