import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useGetSiteQuery, useUpdateSiteMutation } from '../../api/generated'
import { RecordLoader } from '../../components/RecordLoader'
import { useInitialRecord } from '../../hooks/useInitialRecord'
import { omitUnchangedFields } from '../../utils/omitUnchangedFields'
import { SiteForm } from './SiteForm'

export default function EditSiteScreen() {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const siteQuery = useGetSiteQuery({ id })
    const initialSite = useInitialRecord(siteQuery.currentData)
    const [updateSite] = useUpdateSiteMutation()

    return (
        <RecordLoader title={t('sites.edit')} query={siteQuery}>
            {(site) => (
                <SiteForm
                    site={site}
                    onSave={(request) =>
                        updateSite({
                            id,
                            patchedSiteRequest: omitUnchangedFields(
                                request,
                                initialSite,
                            ),
                        }).unwrap()
                    }
                />
            )}
        </RecordLoader>
    )
}
