import { router } from 'expo-router'
import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'

import { useListLicencesQuery } from '../../api/generated'
import { ListCard } from '../../components/Card'
import { DocumentRow } from '../../components/DocumentRow'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { QueryState } from '../../components/QueryState'
import { SectionHeader } from '../../components/SectionHeader'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { toRemoteFile } from '../../services/documentCache'
import { LicenceRow } from './LicenceRow'

interface LicenceSectionProps {
    readonly userId: string
}

export function LicenceSection({ userId }: LicenceSectionProps) {
    const { t } = useTranslation()
    const isAdmin = useIsAdmin()
    const licencesQuery = useListLicencesQuery({ userId })
    const addAction = {
        icon: 'plus',
        label: t('licences.add'),
        onPress: () => router.navigate(`/licences/new?user_id=${userId}`),
    }

    return (
        <>
            <SectionHeader
                title={t('licences.title')}
                action={isAdmin ? addAction : undefined}
            />
            <QueryState query={licencesQuery} isInline>
                {({ results }) => (
                    <ListCard>
                        {results.map((licence) => (
                            <Fragment key={licence.id}>
                                <LicenceRow
                                    licence={licence}
                                    subtitle={licence.number}
                                />
                                {licence.scan && (
                                    <DocumentRow
                                        file={toRemoteFile(licence.scan)}
                                        title={t('licences.scanOf', {
                                            title: licence.title,
                                        })}
                                    />
                                )}
                            </Fragment>
                        ))}
                        {results.length === 0 && (
                            <ListRow
                                title={t('licences.empty.title')}
                                description={t(
                                    isAdmin
                                        ? 'licences.empty.description'
                                        : 'licences.empty.askManager',
                                )}
                                leading={
                                    <IconAvatar icon="card-account-details-outline" />
                                }
                            />
                        )}
                    </ListCard>
                )}
            </QueryState>
        </>
    )
}
