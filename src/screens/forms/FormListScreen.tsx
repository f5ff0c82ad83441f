import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { Form } from '../../api/generated'
import { ArchivableList } from '../../components/ArchivableList'
import { EmptyState } from '../../components/EmptyState'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { formsQuery, sitesQuery } from '../../store/offline/clocking'
import { joinDetails } from '../../utils/details'

export default function FormListScreen() {
    const { t } = useTranslation()
    const query = useOfflineQuery(formsQuery)
    const { data: sites = [] } = useOfflineQuery(sitesQuery)

    const describeForm = ({ id, fields }: Form) => {
        const siteNames = sites
            .filter((site) => site.active && site.form_id === id)
            .map((site) => site.name)
        const questionCount = t('forms.questionCount', { count: fields.length })
        return joinDetails(
            questionCount,
            siteNames.join(', ') || t('forms.noSites'),
        )
    }

    return (
        <Screen
            title={t('forms.title')}
            fab={{
                icon: 'plus',
                label: t('forms.add'),
                onPress: () => router.navigate('/forms/new'),
            }}
        >
            <ArchivableList
                query={query}
                emptyState={
                    <EmptyState
                        icon="form-select"
                        title={t('forms.empty.title')}
                        description={t('forms.empty.description')}
                    />
                }
                renderItem={(clockForm) => (
                    <ListRow
                        title={clockForm.name}
                        description={describeForm(clockForm)}
                        leading={<IconAvatar icon="form-select" />}
                        onPress={() =>
                            router.navigate(`/forms/${clockForm.id}`)
                        }
                    />
                )}
            />
        </Screen>
    )
}
