import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { Post } from '../../api/generated'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { getResponseType } from '../../services/signOffs'
import { POST_ICONS } from './postKinds'

/** A post that needs action, as Home lists it. */
export function PostActionRow({ post }: Readonly<{ post: Post }>) {
    const { t } = useTranslation()

    return (
        <ListRow
            title={post.title}
            description={t(`feed.${getResponseType(post)}.summary`, {
                kind: t(`feed.kinds.${post.kind}`),
            })}
            leading={
                <IconAvatar
                    icon={
                        post.requires_signature ? 'draw' : POST_ICONS[post.kind]
                    }
                    tone="warning"
                />
            }
            onPress={() => router.navigate(`/posts/${post.id}`)}
        />
    )
}
