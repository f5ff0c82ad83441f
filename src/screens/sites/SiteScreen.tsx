import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useGetSiteQuery, useUpdateSiteMutation } from '../../api/generated'
import { ArchiveButton } from '../../components/ArchiveButton'
import { IconButton } from '../../components/IconButton'
import { Notice } from '../../components/Notice'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import SiteMap from '../../components/SiteMap'
import { JobSection } from './JobSection'
import { SiteDetailsCard } from './SiteDetailsCard'

export default function SiteScreen() {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const siteQuery = useGetSiteQuery({ id })
    const [updateSite] = useUpdateSiteMutation()
    const editSite = () => router.navigate(`/sites/${id}/edit`)

    return (
        <Screen
            title={siteQuery.data?.name ?? t('common.site')}
            actions={
                <IconButton
                    icon="pencil-outline"
                    label={t('sites.edit')}
                    onPress={editSite}
                />
            }
        >
            <QueryState query={siteQuery}>
                {(site) => (
                    <ScrollContent onRefresh={siteQuery.refetch}>
                        {!site.active && (
                            <Notice
                                tone="secondary"
                                icon="archive-outline"
                                message={t('sites.archivedNotice')}
                            />
                        )}
                        <SiteMap geofence={site} />
                        <SiteDetailsCard site={site} onEdit={editSite} />
                        <JobSection siteId={id} />
                        <ArchiveButton
                            record={site}
                            message={t('sites.archiveMessage')}
                            onChange={(active) =>
                                updateSite({
                                    id,
                                    patchedSiteRequest: { active },
                                }).unwrap()
                            }
                        />
                    </ScrollContent>
                )}
            </QueryState>
        </Screen>
    )
}
