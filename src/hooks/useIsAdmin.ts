import { useAppSelector } from '../store/hooks'
import { selectIsAdmin } from '../store/session'

export function useIsAdmin() {
    return useAppSelector(selectIsAdmin)
}
