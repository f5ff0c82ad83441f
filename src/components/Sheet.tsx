import BottomSheet, {
    BottomSheetBackdrop,
    BottomSheetScrollView,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Keyboard } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { Portal, Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { styled, useTheme } from 'styled-components/native'

import { IconButton } from './IconButton'
import { Column, Fill, Row } from './layout'
import { SecondaryText } from './typography'

interface SheetHeaderProps {
    readonly title: string
    readonly subtitle?: string
    readonly leading?: ReactNode
    readonly onClose: () => void
}

interface SheetProps extends SheetHeaderProps {
    readonly children: ReactNode
}

interface SheetFrameProps extends Pick<
    SheetProps,
    'title' | 'children' | 'onClose'
> {
    /** A fixed height such as "80%"; without it the sheet fits its content. */
    readonly height?: string
}

function SheetBackdrop(props: Readonly<BottomSheetBackdropProps>) {
    return (
        <BottomSheetBackdrop
            {...props}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            accessibilityHint={null}
        />
    )
}

function SheetBackground({ style }: Readonly<BottomSheetBackgroundProps>) {
    return <Background style={style} />
}

function SheetHandle() {
    return <Handle />
}

export function SheetHeader({
    title,
    subtitle,
    leading,
    onClose,
}: SheetHeaderProps) {
    const { t } = useTranslation()

    return (
        <Header $gap="md">
            {leading}
            <Fill>
                <Text role="heading" variant="titleLarge">
                    {title}
                </Text>
                {subtitle ? (
                    <SecondaryText variant="bodyMedium">
                        {subtitle}
                    </SecondaryText>
                ) : null}
            </Fill>
            <IconButton
                icon="close"
                label={t('common.close')}
                onPress={onClose}
            />
        </Header>
    )
}

export function SheetFrame({
    title,
    height,
    children,
    onClose,
}: SheetFrameProps) {
    const insets = useSafeAreaInsets()

    // The newest listener runs first, so subscribing again would take the button from a dialog above.
    const handleBackPress = useEffectEvent(() => {
        onClose()
        return true
    })

    useEffect(() => {
        const subscription = BackHandler.addEventListener(
            'hardwareBackPress',
            () => handleBackPress(),
        )
        return () => subscription.remove()
    }, [])

    useEffect(() => Keyboard.dismiss(), [])

    return (
        <Portal>
            <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
                <Fill role="dialog" aria-modal aria-label={title}>
                    <BottomSheet
                        accessible={false}
                        accessibilityRole={null}
                        accessibilityLabel={null}
                        enablePanDownToClose
                        enableDynamicSizing={!height}
                        snapPoints={height ? [height] : undefined}
                        topInset={insets.top}
                        backdropComponent={SheetBackdrop}
                        backgroundComponent={SheetBackground}
                        handleComponent={SheetHandle}
                        onClose={onClose}
                    >
                        {children}
                    </BottomSheet>
                </Fill>
            </KeyboardAvoidingView>
        </Portal>
    )
}

/**
 * A bottom sheet that is open for as long as it is mounted. Its children render outside the
 * navigator, so they navigate with `router` instead of navigation hooks.
 */
export function Sheet({ children, ...headerProps }: SheetProps) {
    const { spacing } = useTheme()
    const insets = useSafeAreaInsets()

    return (
        <SheetFrame title={headerProps.title} onClose={headerProps.onClose}>
            <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{
                    paddingBottom: insets.bottom + spacing.lg,
                }}
            >
                <SheetHeader {...headerProps} />
                <Content>{children}</Content>
            </BottomSheetScrollView>
        </SheetFrame>
    )
}

const Background = styled.View`
    border-top-left-radius: 28px;
    border-top-right-radius: 28px;
    background-color: ${({ theme }) => theme.colors.surface};
`

const Handle = styled.View`
    align-self: center;
    width: 32px;
    height: 4px;
    margin: ${({ theme }) => theme.spacing.md}px 0px
        ${({ theme }) => theme.spacing.xs}px;
    border-radius: 2px;
    background-color: ${({ theme }) => theme.colors.outlineVariant};
`

const Header = styled(Row)`
    padding: 0px ${({ theme }) => theme.spacing.xs}px
        ${({ theme }) => theme.spacing.sm}px
        ${({ theme }) => theme.spacing.lg}px;
`

const Content = styled(Column)`
    padding: 0px ${({ theme }) => theme.spacing.lg}px;
`
