import { useGetSignOffsQuery, type SignOff } from '../../api/generated'
import type { UploadFile } from '../../api/media'
import { useCurrentUser } from '../../hooks/useCurrentUser'
import { partitionSignOffs } from '../../services/signOffs'
import { useAppSelector } from '../../store/hooks'
import { attendeesQuery } from '../../store/offline/feed'
import { useQueuedAcknowledgements } from './usePosts'

const NOT_ACKNOWLEDGED = {
    at: null,
    post_revision: null,
    signature_id: null,
    collected_by_name: null,
}

export interface MergedSignOff extends SignOff {
    readonly isUnsent?: boolean
    readonly localSignature?: UploadFile
}

/**
 * Returns a post's sign-off sheet with the queued acknowledgements applied.
 *
 * `signOffs` also has a value offline, where it holds only the queued ones.
 * `otherPeople` are the employees who are not in `signOffs`.
 */
export function useSignOffs(postId: string) {
    const user = useCurrentUser()
    const query = useGetSignOffsQuery({ id: postId })
    const attendees = useAppSelector(attendeesQuery.selectData) ?? []
    const items = useQueuedAcknowledgements().filter(
        ({ payload }) => payload.post_id === postId,
    )

    const mergeSignOff = (signOff: SignOff): MergedSignOff => {
        const item = items.find(
            ({ payload }) => payload.user_id === signOff.user_id,
        )
        if (!item || signOff.at !== null) {
            return signOff
        }
        const { at, post_revision, signature_id } = item.payload
        return {
            ...signOff,
            at,
            post_revision,
            signature_id,
            collected_by_name: signOff.user_id === user.id ? null : user.name,
            isUnsent: item.syncState === 'pending',
            localSignature: item.files[0],
        }
    }

    const listedPeople = query.currentData?.results.map(mergeSignOff) ?? []
    const listedIds = new Set(listedPeople.map(({ user_id }) => user_id))
    const unlistedPeople = partitionSignOffs(
        attendees
            .filter(({ id }) => !listedIds.has(id))
            .map(({ id, name }) =>
                mergeSignOff({
                    user_id: id,
                    user_name: name,
                    ...NOT_ACKNOWLEDGED,
                }),
            ),
    )
    const signOffs = [...listedPeople, ...unlistedPeople.completed]
    const data = query.currentData && signOffs

    return {
        query: { ...query, data, currentData: data },
        signOffs,
        otherPeople: unlistedPeople.pending,
    }
}
