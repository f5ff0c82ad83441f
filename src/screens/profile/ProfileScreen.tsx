import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import { useCurrentUser } from '../../hooks/useCurrentUser'
import { useSignOut } from '../../hooks/useSignOut'
import { PersonHeader } from '../employees/PersonHeader'
import { LicenceSection } from '../licences/LicenceSection'
import { ProfilePhotoButton } from './ProfilePhotoButton'

export default function ProfileScreen() {
    const { t } = useTranslation()
    const user = useCurrentUser()
    const signOutAction = useSignOut()

    return (
        <Screen title={t('profile.title')}>
            <ScrollContent>
                <PersonHeader person={user}>
                    <ProfilePhotoButton />
                </PersonHeader>
                <ListCard>
                    <ListRow
                        title={t('employees.fields.email')}
                        description={user.email}
                        leading={<IconAvatar icon="email-outline" />}
                        onPress={() => router.navigate('/profile/email')}
                    />
                    <ListRow
                        title={t('employees.fields.mobile')}
                        description={user.mobile || t('profile.mobile.notSet')}
                        leading={<IconAvatar icon="phone-outline" />}
                        onPress={() => router.navigate('/profile/mobile')}
                    />
                    <ListRow
                        title={t('profile.password.title')}
                        leading={<IconAvatar icon="lock-outline" />}
                        onPress={() => router.navigate('/profile/password')}
                    />
                </ListCard>
                <LicenceSection userId={user.id} />
                <Button
                    mode="outlined"
                    icon="logout"
                    loading={signOutAction.isRunning}
                    onPress={() => signOutAction.run()}
                >
                    {t('signIn.signOut.action')}
                </Button>
            </ScrollContent>
        </Screen>
    )
}
