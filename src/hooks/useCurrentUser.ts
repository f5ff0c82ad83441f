import { useAppSelector } from '../store/hooks'
import { selectCurrentUser } from '../store/session'

export function useCurrentUser() {
    return useAppSelector(selectCurrentUser)
}
