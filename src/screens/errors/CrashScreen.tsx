import type { ErrorBoundaryProps } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../components/EmptyState'
import { Page } from '../../components/layout'

export default function CrashScreen({ retry }: Readonly<ErrorBoundaryProps>) {
    const { t } = useTranslation()

    return (
        <Page>
            <EmptyState
                icon="alert-circle-outline"
                tone="error"
                title={t('navigation.crash.title')}
                description={t('navigation.crash.description')}
                action={{
                    label: t('common.retry'),
                    onPress: () => void retry(),
                }}
            />
        </Page>
    )
}
