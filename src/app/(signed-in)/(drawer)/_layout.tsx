import { Drawer } from 'expo-router/drawer'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'styled-components/native'

import { DrawerMenu } from '../../../components/navigation/DrawerMenu'

export default function DrawerLayout() {
    const { t } = useTranslation()
    const { colors } = useTheme()

    return (
        <Drawer
            drawerContent={({ navigation }) => (
                <DrawerMenu onClose={() => navigation.closeDrawer()} />
            )}
            screenOptions={{
                headerShown: false,
                drawerType: 'front',
                drawerStyle: { backgroundColor: colors.elevation.level1 },
                overlayAccessibilityLabel: t('navigation.closeMenu'),
            }}
        >
            <Drawer.Screen name="(tabs)" />
        </Drawer>
    )
}
