import { useAppSelector } from '../store/hooks'
import { selectGroupCount } from '../store/syncQueue/selectors'
import { useIsOffline } from './useIsOffline'

export function useSyncStatus() {
    return {
        isOffline: useIsOffline(),
        pendingCount: useAppSelector((state) =>
            selectGroupCount(state, 'pending'),
        ),
        failedCount: useAppSelector((state) =>
            selectGroupCount(state, 'failed'),
        ),
    }
}
