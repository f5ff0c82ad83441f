import { useState } from 'react'
import { RefreshControl } from 'react-native'
import { useTheme } from 'styled-components/native'

/** Returns a scroll view's `refreshControl`. It spins only for a pull, not for a background refetch. */
export function usePullToRefresh(onRefresh?: () => unknown) {
    const { colors } = useTheme()
    const [isRefreshing, setIsRefreshing] = useState(false)

    if (!onRefresh) {
        return undefined
    }

    const startRefresh = () => {
        setIsRefreshing(true)
        void Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false))
    }

    return (
        <RefreshControl
            refreshing={isRefreshing}
            colors={[colors.primary]}
            tintColor={colors.primary}
            progressBackgroundColor={colors.card}
            onRefresh={startRefresh}
        />
    )
}
