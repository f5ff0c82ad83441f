import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import {
    useDeletePostMutation,
    useUpdatePostMutation,
    type Post,
} from '../../api/generated'
import { ListCard } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { IconButton } from '../../components/IconButton'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { useConfirmation } from '../../context/ConfirmationProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { SignOffProgress } from './SignOffProgress'
import { useSignOffs } from './useSignOffs'

interface PostProps {
    readonly post: Post
}

export function PostHeaderActions({ post }: PostProps) {
    const { t } = useTranslation()
    const requestConfirmation = useConfirmation()
    const [deletePost] = useDeletePostMutation()
    const archivePost = useAsyncAction(async () => {
        const isConfirmed = await requestConfirmation({
            title: t('feed.archive.confirmTitle'),
            message: t('feed.archive.confirmMessage'),
            confirmLabel: t('feed.archive.action'),
        })
        if (isConfirmed) {
            await deletePost({ id: post.id }).unwrap()
        }
    })

    return (
        <>
            {post.acknowledgement_count === 0 && (
                <IconButton
                    icon="pencil-outline"
                    label={t('common.edit')}
                    onPress={() => router.navigate(`/posts/${post.id}/edit`)}
                />
            )}
            {post.active && (
                <IconButton
                    icon="archive-outline"
                    label={t('feed.archive.action')}
                    onPress={() => archivePost.run()}
                />
            )}
        </>
    )
}

export function ArchivedNotice({ post }: PostProps) {
    const { t } = useTranslation()
    const [updatePost] = useUpdatePostMutation()
    const restorePost = useAsyncAction(() =>
        updatePost({
            id: post.id,
            patchedPostEditRequest: { active: true },
        }).unwrap(),
    )

    return (
        <Notice
            tone="secondary"
            icon="archive-outline"
            message={t('feed.archive.notice')}
            action={{
                label: t('feed.archive.restore'),
                onPress: () => restorePost.run(),
            }}
        />
    )
}

export function SignOffLink({ post }: PostProps) {
    const { t } = useTranslation()
    const signOffs = useSignOffs(post.id).query.data

    return (
        <ListCard>
            <ListRow
                title={t('feed.signOffs.title')}
                leading={<IconAvatar icon="account-check-outline" />}
                onPress={() => router.navigate(`/posts/${post.id}/sign-offs`)}
            >
                {signOffs && (
                    <SignOffProgress post={post} signOffs={signOffs} />
                )}
            </ListRow>
        </ListCard>
    )
}
