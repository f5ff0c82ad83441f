import { useAppSelector } from '../store/hooks'
import { selectCompany } from '../store/session'

export function useCompany() {
    return useAppSelector(selectCompany)
}
