import {
    useGetIncidentQuery,
    type Incident,
    type ListIncidentsApiArg,
} from '../../api/generated'
import type { UploadFile } from '../../api/media'
import { useCurrentUser } from '../../hooks/useCurrentUser'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { usePagedList } from '../../hooks/usePagedList'
import { useAppSelector } from '../../store/hooks'
import { myIncidentsQuery } from '../../store/offline/documents'
import { selectQueuedItems } from '../../store/syncQueue/selectors'

export type IncidentFilters = Pick<
    ListIncidentsApiArg,
    'siteId' | 'status' | 'severity'
>

export interface MergedIncident extends Incident {
    readonly isUnsent?: boolean
    readonly localPhotos?: readonly UploadFile[]
}

function matchesFilters(
    incident: Incident,
    { siteId, status, severity }: IncidentFilters,
): boolean {
    return (
        (!siteId || incident.site_id === siteId) &&
        (!status || incident.status === status) &&
        (!severity || incident.severity === severity)
    )
}

function useQueuedIncidents(): MergedIncident[] {
    const user = useCurrentUser()
    const items = useAppSelector((state) =>
        selectQueuedItems(state, 'incident'),
    )

    return items
        .map<MergedIncident>(
            ({ payload, label, files, createdAt, syncState }) => ({
                photo_ids: [],
                ...payload,
                site_name: label,
                reporter_id: user.id,
                reporter_name: user.name,
                status: 'open',
                status_changed_at: null,
                status_changed_by_name: null,
                created_at: createdAt,
                isUnsent: syncState === 'pending',
                localPhotos: files,
            }),
        )
        .reverse()
}

/** Queued incidents, then the server's. Until those load, an employee gets the stored copy. */
export function useIncidents(filters: IncidentFilters) {
    const isAdmin = useIsAdmin()
    const query = usePagedList('listIncidents', filters)
    const storedIncidents = useAppSelector(myIncidentsQuery.selectData)
    const isMatch = (incident: Incident) => matchesFilters(incident, filters)

    const sentIncidents =
        query.data ?? (isAdmin ? undefined : storedIncidents?.filter(isMatch))
    const queuedIncidents = useQueuedIncidents()
        .filter(isMatch)
        .filter(
            ({ id }) => !sentIncidents?.some((incident) => incident.id === id),
        )
    const incidents: MergedIncident[] | undefined =
        queuedIncidents.length > 0
            ? [...queuedIncidents, ...(sentIncidents ?? [])]
            : sentIncidents

    return { ...query, data: incidents, currentData: incidents }
}

export function useIncident(id: string) {
    const queuedIncident = useQueuedIncidents().find(
        (incident) => incident.id === id,
    )
    const storedIncident = useAppSelector(myIncidentsQuery.selectData)?.find(
        (incident) => incident.id === id,
    )
    const query = useGetIncidentQuery(
        { id },
        { skip: queuedIncident?.isUnsent },
    )
    const incident: MergedIncident | undefined =
        query.currentData ?? storedIncident ?? queuedIncident

    return { ...query, data: incident, currentData: incident }
}
