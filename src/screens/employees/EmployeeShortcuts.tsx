import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useListLicencesQuery, type Licence } from '../../api/generated'
import { ListCard } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { joinDetails } from '../../utils/details'

function useLicenceCount(status: Licence['status']): number {
    return (
        useListLicencesQuery({ status, userActive: true }).data?.results
            .length ?? 0
    )
}

export function EmployeeShortcuts() {
    const { t } = useTranslation()
    const expiredCount = useLicenceCount('expired')
    const expiringCount = useLicenceCount('expiring')
    const licenceSummary = joinDetails(
        expiredCount > 0 && t('licences.expiredCount', { count: expiredCount }),
        expiringCount > 0 &&
            t('licences.expiringCount', { count: expiringCount }),
    )

    return (
        <ListCard>
            <ListRow
                title={t('employees.import.open')}
                leading={<IconAvatar icon="file-table-outline" />}
                onPress={() => router.navigate('/employees/import')}
            />
            <ListRow
                title={t('licences.title')}
                description={licenceSummary}
                leading={
                    <IconAvatar
                        icon="card-account-details-outline"
                        tone={licenceSummary ? 'warning' : 'secondary'}
                    />
                }
                onPress={() => router.navigate('/licences')}
            />
        </ListCard>
    )
}
