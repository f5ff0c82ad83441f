import { useNavigation } from 'expo-router'
import { DrawerActions } from 'expo-router/react-navigation'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { Appbar, FAB } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { styled } from 'styled-components/native'

import { useIsOffline } from '../hooks/useIsOffline'
import { AlertsButton } from './AlertsButton'
import type { ButtonAction } from './Button'
import { IconButton } from './IconButton'
import { Column, Fill, Page, Toolbar } from './layout'
import { goBack } from './navigation/goBack'
import { Notice } from './Notice'
import { SyncBanner } from './SyncBanner'
import { SyncStatusButton } from './SyncStatusButton'

// The header and the FAB each have one line of a fixed height.
const MAX_FONT_SCALE = 1.5

interface ScreenProps {
    readonly title: string
    /** IconButton elements. */
    readonly actions?: ReactNode
    /** The main buttons, fixed at the bottom and above the keyboard. */
    readonly footer?: ReactNode
    /** Replaces the offline notice below the header; null shows nothing. */
    readonly banner?: ReactNode
    readonly fab?: Required<ButtonAction>
    readonly children: ReactNode
}

interface ScreenFrameProps extends ScreenProps {
    readonly navigationButton: ReactNode
    readonly bottomInset: number
}

function ScreenFrame({
    title,
    navigationButton,
    actions,
    footer,
    fab,
    banner,
    bottomInset,
    children,
}: ScreenFrameProps) {
    return (
        <Page>
            <Appbar.Header mode="small">
                {navigationButton}
                <Appbar.Content
                    title={title}
                    titleMaxFontSizeMultiplier={MAX_FONT_SCALE}
                />
                {actions}
            </Appbar.Header>
            {banner}
            <Fill>
                {children}
                {fab && (
                    <FloatingButton
                        {...fab}
                        labelMaxFontSizeMultiplier={MAX_FONT_SCALE}
                        style={{ marginBottom: footer ? 0 : bottomInset }}
                    />
                )}
            </Fill>
            {footer ? (
                <KeyboardStickyView offset={{ opened: bottomInset }}>
                    <Footer $gap="sm" $bottomInset={bottomInset}>
                        {footer}
                    </Footer>
                </KeyboardStickyView>
            ) : null}
        </Page>
    )
}

/** A pushed screen. Its body does not scroll: use ScrollContent or CardList inside it. */
export function Screen(props: ScreenProps) {
    const { t } = useTranslation()
    const insets = useSafeAreaInsets()
    const isOffline = useIsOffline()

    return (
        <ScreenFrame
            navigationButton={
                <IconButton
                    icon="arrow-left"
                    label={t('common.back')}
                    onPress={goBack}
                />
            }
            banner={
                isOffline && (
                    <Toolbar>
                        <Notice
                            tone="warning"
                            icon="cloud-off-outline"
                            message={t('sync.banner.offline')}
                        />
                    </Toolbar>
                )
            }
            bottomInset={insets.bottom}
            {...props}
        />
    )
}

/** A bottom tab's screen, with the drawer button and the status buttons in its header. */
export function TabScreen({ actions, ...props }: ScreenProps) {
    const { t } = useTranslation()
    const navigation = useNavigation()

    return (
        <ScreenFrame
            navigationButton={
                <IconButton
                    icon="menu"
                    label={t('navigation.openMenu')}
                    onPress={() =>
                        navigation.dispatch(DrawerActions.openDrawer())
                    }
                />
            }
            actions={
                <>
                    {actions}
                    <SyncStatusButton />
                    <AlertsButton />
                </>
            }
            banner={<SyncBanner />}
            bottomInset={0}
            {...props}
        />
    )
}

const FloatingButton = styled(FAB)`
    position: absolute;
    right: ${({ theme }) => theme.spacing.lg}px;
    bottom: ${({ theme }) => theme.spacing.lg}px;
`

const Footer = styled(Column)<{ readonly $bottomInset: number }>`
    padding: ${({ theme }) => theme.spacing.md}px
        ${({ theme }) => theme.spacing.lg}px;
    padding-bottom: ${({ theme, $bottomInset }) => theme.spacing.md + $bottomInset}px;
    background-color: ${({ theme }) => theme.colors.background};
`
