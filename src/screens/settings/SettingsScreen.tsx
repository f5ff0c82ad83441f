import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { ListCard } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import { SectionHeader } from '../../components/SectionHeader'
import { useDevice } from '../../context/DeviceProvider'
import { DisplaySection } from './DisplaySection'
import { PermissionsSection } from './PermissionsSection'
import { RemindersSection } from './RemindersSection'

function AboutSection() {
    const { t } = useTranslation()
    const { system } = useDevice()

    return (
        <>
            <SectionHeader title={t('settings.about')} />
            <ListCard>
                <ListRow
                    leading={<IconAvatar icon="shield-account-outline" />}
                    title={t('navigation.privacy')}
                    description={t('settings.privacyHint')}
                    onPress={() => router.push('/privacy')}
                />
                <ListRow
                    leading={<IconAvatar icon="code-tags" />}
                    title={t('settings.openSourceLicences')}
                    onPress={() => router.push('/open-source-licences')}
                />
                <ListRow
                    leading={<IconAvatar icon="information-outline" />}
                    title={t('settings.version')}
                    description={system.appVersion}
                />
            </ListCard>
        </>
    )
}

export default function SettingsScreen() {
    const { t } = useTranslation()

    return (
        <Screen title={t('navigation.settings')}>
            <ScrollContent>
                <DisplaySection />
                <RemindersSection />
                <PermissionsSection />
                <AboutSection />
            </ScrollContent>
        </Screen>
    )
}
