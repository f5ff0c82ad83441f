import { useTranslation } from 'react-i18next'

import { Screen } from '../../components/Screen'
import { SyncBanner } from '../../components/SyncBanner'
import { SyncStatusButton } from '../../components/SyncStatusButton'
import { HomeContent } from './HomeContent'

/** Home for an admin, whose first tab is the dashboard. */
export default function MyClockScreen() {
    const { t } = useTranslation()

    return (
        <Screen
            title={t('navigation.myClock')}
            actions={<SyncStatusButton />}
            banner={<SyncBanner />}
        >
            <HomeContent />
        </Screen>
    )
}
