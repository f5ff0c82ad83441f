import { useAppSelector } from '../store/hooks'
import { selectIsOffline } from '../store/connectivity'

export function useIsOffline() {
    return useAppSelector(selectIsOffline)
}
