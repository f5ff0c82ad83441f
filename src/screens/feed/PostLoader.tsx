import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { usePost, type MergedPost } from './usePosts'

interface PostLoaderProps {
    readonly children: (post: MergedPost) => ReactElement
}

/** Renders a screen for the route's post, or the loading or error screen while there is none. */
export function PostLoader({ children }: PostLoaderProps) {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const postQuery = usePost(id)

    return postQuery.data ? (
        children(postQuery.data)
    ) : (
        <Screen title={t('feed.post')}>
            <QueryState query={postQuery}>{children}</QueryState>
        </Screen>
    )
}
