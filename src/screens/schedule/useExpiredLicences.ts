import { useListLicencesQuery, type Licence } from '../../api/generated'

/** Returns the licences that are no longer valid on `date`. A licence is valid on its expiry date. */
export function useExpiredLicences(date: string): Licence[] {
    const { currentData } = useListLicencesQuery({ expiresBefore: date })
    return currentData?.results ?? []
}
