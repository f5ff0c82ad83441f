import { router } from 'expo-router'

import { useCreateSiteMutation } from '../../api/generated'
import { SiteForm } from './SiteForm'

export default function NewSiteScreen() {
    const [createSite] = useCreateSiteMutation()

    return (
        <SiteForm
            onSave={(siteRequest) => createSite({ siteRequest }).unwrap()}
            onSuccess={({ id }) => router.replace(`/sites/${id}`)}
        />
    )
}
