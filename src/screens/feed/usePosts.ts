import {
    useGetPostQuery,
    type ListPostsApiArg,
    type Post,
} from '../../api/generated'
import { useCurrentUser } from '../../hooks/useCurrentUser'
import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { usePagedList } from '../../hooks/usePagedList'
import { useAppSelector } from '../../store/hooks'
import { myPostsQuery } from '../../store/offline/feed'
import { selectQueuedItems } from '../../store/syncQueue/selectors'
import { mergeById } from '../../utils/mergeById'

export interface PostFilters extends Pick<ListPostsApiArg, 'kind' | 'siteId'> {
    readonly isArchived?: boolean
}

export interface MergedPost extends Post {
    /** Whether the user's acknowledgement is waiting to be sent. */
    readonly isUnsent?: boolean
}

function matchesFilters(
    post: Post,
    { kind, siteId, isArchived }: PostFilters,
): boolean {
    return (
        post.active === !isArchived &&
        (!kind || post.kind === kind) &&
        (!siteId || post.site_id === siteId)
    )
}

export function useQueuedAcknowledgements() {
    return useAppSelector((state) =>
        selectQueuedItems(state, 'acknowledgement'),
    )
}

/** Returns a function that applies the user's queued acknowledgement to a post. */
function useMergePost(): (post: Post) => MergedPost {
    const user = useCurrentUser()
    const items = useQueuedAcknowledgements()

    return (post) => {
        const item = items.find(
            ({ payload }) =>
                payload.post_id === post.id && payload.user_id === user.id,
        )
        if (!item || post.acknowledged_at !== null) {
            return post
        }
        return {
            ...post,
            needs_action: false,
            acknowledged_at: item.payload.at,
            isUnsent: item.syncState === 'pending',
        }
    }
}

export function usePostsNeedingAction(): MergedPost[] {
    const mergePost = useMergePost()
    const posts = useAppSelector(myPostsQuery.selectData) ?? []
    return posts.map(mergePost).filter((post) => post.needs_action)
}

/** The posts stored on the phone, plus as many pages of older ones as have been loaded. */
export function usePosts(filters: PostFilters) {
    const mergePost = useMergePost()
    const storedQuery = useOfflineQuery(myPostsQuery)
    const { kind, siteId, isArchived } = filters
    const pagedQuery = usePagedList('listPosts', {
        kind,
        siteId,
        active: !isArchived,
    })

    const storedPosts = storedQuery.data?.filter((post) =>
        matchesFilters(post, filters),
    )
    const posts = mergeById([storedPosts, pagedQuery.data]).map(mergePost)
    posts.sort(
        (first, second) =>
            Date.parse(second.created_at) - Date.parse(first.created_at),
    )
    const isLoaded =
        pagedQuery.data !== undefined ||
        (storedPosts !== undefined && !isArchived)
    const data = isLoaded ? posts : undefined

    return {
        ...pagedQuery,
        data,
        currentData: data,
        refetch: () =>
            Promise.all([storedQuery.refetch(), pagedQuery.refetch()]),
    }
}

export function usePost(id: string) {
    const mergePost = useMergePost()
    const query = useGetPostQuery({ id })
    const storedPost = useAppSelector(myPostsQuery.selectData)?.find(
        (post) => post.id === id,
    )
    // The queue drops a sent acknowledgement once the stored post has it, so that copy comes first.
    const post = storedPost ?? query.currentData
    const data = post && mergePost(post)

    return { ...query, data, currentData: data }
}
