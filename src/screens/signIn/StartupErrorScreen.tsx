import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'

import { EmptyState } from '../../components/EmptyState'
import { Fill } from '../../components/layout'

interface StartupErrorScreenProps {
    readonly onRetry: () => void
}

export function StartupErrorScreen({ onRetry }: StartupErrorScreenProps) {
    const { t } = useTranslation()

    return (
        <Container>
            <EmptyState
                icon="cellphone-remove"
                tone="warning"
                title={t('signIn.startupError.title')}
                description={t('signIn.startupError.description')}
                action={{
                    label: t('common.retry'),
                    icon: 'refresh',
                    onPress: onRetry,
                }}
            />
        </Container>
    )
}

const Container = styled(Fill)`
    background-color: ${({ theme }) => theme.colors.background};
`
