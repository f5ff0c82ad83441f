import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useGetEmployeeQuery } from '../../api/generated'
import { IconButton } from '../../components/IconButton'
import { Notice } from '../../components/Notice'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import { useCurrentUser } from '../../hooks/useCurrentUser'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { LicenceSection } from '../licences/LicenceSection'
import { ActivationButton } from './ActivationButton'
import { ContactCard } from './ContactCard'
import { PersonHeader } from './PersonHeader'

export default function EmployeeScreen() {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const isAdmin = useIsAdmin()
    const isCurrentUser = useCurrentUser().id === id
    const employeeQuery = useGetEmployeeQuery({ id })

    return (
        <Screen
            title={t('profile.title')}
            actions={
                isAdmin && (
                    <IconButton
                        icon="pencil-outline"
                        label={t('employees.edit')}
                        onPress={() => router.navigate(`/employees/${id}/edit`)}
                    />
                )
            }
        >
            <QueryState query={employeeQuery}>
                {(employee) => (
                    <ScrollContent onRefresh={employeeQuery.refetch}>
                        <PersonHeader person={employee} />
                        {!employee.active && (
                            <Notice
                                tone="secondary"
                                icon="account-off-outline"
                                message={t('employees.deactivation.notice')}
                            />
                        )}
                        {employee.email !== null && (
                            <ContactCard
                                email={employee.email}
                                mobile={employee.mobile}
                            />
                        )}
                        <LicenceSection userId={id} />
                        {isAdmin && !isCurrentUser && (
                            <ActivationButton employee={employee} />
                        )}
                    </ScrollContent>
                )}
            </QueryState>
        </Screen>
    )
}
