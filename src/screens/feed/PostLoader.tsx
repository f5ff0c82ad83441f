import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { RecordLoader } from '../../components/RecordLoader'
import { usePost, type MergedPost } from './usePosts'

interface PostLoaderProps {
    readonly children: (post: MergedPost) => ReactElement
}

/** Renders a screen for the route's post, or the loading or error screen while there is none. */
export function PostLoader({ children }: PostLoaderProps) {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const postQuery = usePost(id)

    return (
        <RecordLoader title={t('feed.post')} query={postQuery}>
            {children}
        </RecordLoader>
    )
}
