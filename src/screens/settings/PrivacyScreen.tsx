import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { Card } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { IconText } from '../../components/IconText'
import { Fill, Row } from '../../components/layout'
import { Notice } from '../../components/Notice'
import { Screen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import { useCompany } from '../../hooks/useCompany'

const TOPICS = [
    { key: 'location', icon: 'map-marker-outline', audience: 'managers' },
    { key: 'photos', icon: 'camera-outline', audience: 'managers' },
    {
        key: 'records',
        icon: 'clipboard-text-clock-outline',
        audience: 'managers',
    },
    {
        key: 'contact',
        icon: 'card-account-phone-outline',
        audience: 'managers',
    },
    { key: 'profile', icon: 'account-group-outline', audience: 'company' },
    { key: 'phone', icon: 'cellphone-lock', audience: null },
    { key: 'services', icon: 'earth', audience: null },
    { key: 'requests', icon: 'comment-question-outline', audience: null },
] as const

export default function PrivacyScreen() {
    const { t } = useTranslation()
    const company = useCompany()

    return (
        <Screen title={t('navigation.privacy')}>
            <ScrollContent>
                <Notice
                    tone="primary"
                    icon="shield-check-outline"
                    message={t('privacy.summary', { company: company.name })}
                />
                {TOPICS.map(({ key, icon, audience }) => (
                    <Card key={key}>
                        <Row $gap="md">
                            <IconAvatar icon={icon} />
                            <Fill>
                                <Text role="heading" variant="titleMedium">
                                    {t(`privacy.${key}.title`)}
                                </Text>
                            </Fill>
                        </Row>
                        <Text variant="bodyMedium">
                            {t(`privacy.${key}.body`)}
                        </Text>
                        {audience && (
                            <IconText
                                icon="eye-outline"
                                text={t(`privacy.audiences.${audience}`)}
                            />
                        )}
                    </Card>
                ))}
            </ScrollContent>
        </Screen>
    )
}
