import type { ErrorBoundaryProps } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'

import { EmptyState } from '../../components/EmptyState'
import { Fill } from '../../components/layout'

export default function CrashScreen({ retry }: Readonly<ErrorBoundaryProps>) {
    const { t } = useTranslation()

    return (
        <Container>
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
        </Container>
    )
}

const Container = styled(Fill)`
    background-color: ${({ theme }) => theme.colors.background};
`
