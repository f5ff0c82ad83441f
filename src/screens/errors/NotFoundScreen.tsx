import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'

export default function NotFoundScreen() {
    const { t } = useTranslation()

    return (
        <Screen title={t('navigation.notFound.title')}>
            <EmptyState
                icon="map-marker-question-outline"
                title={t('navigation.notFound.heading')}
                description={t('navigation.notFound.description')}
                action={{
                    label: t('navigation.notFound.action'),
                    onPress: () => router.replace('/'),
                }}
            />
        </Screen>
    )
}
