import type { BottomTabBarProps } from 'expo-router/js-tabs'
import { useTranslation } from 'react-i18next'
import { BottomNavigation } from 'react-native-paper'

import { useIsAdmin } from '../../hooks/useIsAdmin'
import { Icon } from '../Icon'
import { getTabs } from './destinations'

// Paper's default of 64 dp fills a whole tab on a 320 dp screen.
const INDICATOR_WIDTH = 56

export function TabBar({
    state,
    insets,
    navigateToTab,
}: Readonly<BottomTabBarProps>) {
    const { t } = useTranslation()
    const tabs = getTabs(useIsAdmin())
    const routes = state.routes.flatMap(({ key, name }) => {
        const tab = tabs[name]
        return tab
            ? [{ key, icon: tab.icon, title: t(`navigation.${tab.labelKey}`) }]
            : []
    })

    return (
        <BottomNavigation.Bar
            navigationState={{ index: state.index, routes }}
            safeAreaInsets={insets}
            activeIndicatorStyle={{ width: INDICATOR_WIDTH }}
            labelMaxFontSizeMultiplier={1.2}
            getAccessibilityLabel={({ route }) => route.title}
            renderIcon={({ route, color }) => (
                <Icon source={route.icon} color={color} />
            )}
            onTabPress={({ route }) => navigateToTab(route.key)}
        />
    )
}
