import type { ReactNode } from 'react'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useTheme } from 'styled-components/native'

import { usePullToRefresh } from '../hooks/usePullToRefresh'
import { SCROLL_END_PADDING } from '../theme/theme'

interface ScrollContentProps {
    readonly children: ReactNode
    readonly onRefresh?: () => unknown
}

/** A screen's scrolling body, which keeps the focused input above the keyboard and the footer. */
export function ScrollContent({ children, onRefresh }: ScrollContentProps) {
    const { spacing } = useTheme()
    const refreshControl = usePullToRefresh(onRefresh)

    return (
        <KeyboardAwareScrollView
            bottomOffset={SCROLL_END_PADDING}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={{
                flexGrow: 1,
                gap: spacing.md,
                paddingHorizontal: spacing.lg,
                paddingTop: spacing.xs,
                paddingBottom: SCROLL_END_PADDING,
            }}
        >
            {children}
        </KeyboardAwareScrollView>
    )
}
