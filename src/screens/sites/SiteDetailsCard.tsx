import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useListEmployeesQuery, type Site } from '../../api/generated'
import { ListCard } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { formsQuery } from '../../store/offline/clocking'

interface SiteDetailsCardProps {
    readonly site: Site
    readonly onEdit: () => void
}

export function SiteDetailsCard({ site, onEdit }: SiteDetailsCardProps) {
    const { t } = useTranslation()
    const admins = useListEmployeesQuery({ role: 'admin' }).data?.results
    const clockForm = useOfflineQuery(formsQuery).data?.find(
        ({ id }) => id === site.form_id,
    )
    const managerNames = admins
        ?.filter(({ id }) => site.manager_ids.includes(id))
        .map(({ name }) => name)
        .join(', ')

    return (
        <ListCard>
            <ListRow
                title={t('sites.managers')}
                description={
                    site.manager_ids.length > 0
                        ? managerNames
                        : t('sites.allAdmins')
                }
                leading={<IconAvatar icon="account-tie-outline" />}
                onPress={onEdit}
            />
            <ListRow
                title={t('sites.form')}
                description={clockForm?.name ?? t('sites.noForm')}
                leading={<IconAvatar icon="form-select" />}
                onPress={onEdit}
            />
            <ListRow
                title={t('sites.documents')}
                leading={<IconAvatar icon="folder-outline" />}
                onPress={() => router.navigate(`/site-documents/${site.id}`)}
            />
        </ListCard>
    )
}
