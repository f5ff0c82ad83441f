import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal } from 'react-native'
import { Appbar } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from './IconButton'
import { Page } from './layout'

interface FullScreenModalProps {
    readonly title: string
    readonly actions?: ReactNode
    readonly children: ReactNode
    readonly onClose: () => void
}

/** Covers the screen for as long as it is mounted. */
export function FullScreenModal({
    title,
    actions,
    children,
    onClose,
}: FullScreenModalProps) {
    const { t } = useTranslation()
    const insets = useSafeAreaInsets()

    return (
        <Modal
            animationType="fade"
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onClose}
        >
            <Page style={{ paddingBottom: insets.bottom }}>
                <Appbar.Header mode="small">
                    <IconButton
                        icon="close"
                        label={t('common.close')}
                        onPress={onClose}
                    />
                    <Appbar.Content title={title} />
                    {actions}
                </Appbar.Header>
                {children}
            </Page>
        </Modal>
    )
}
