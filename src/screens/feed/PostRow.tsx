import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { IconAvatar } from '../../components/IconAvatar'
import { IconText } from '../../components/IconText'
import { Column, WrappingRow } from '../../components/layout'
import { ListRow } from '../../components/ListRow'
import { StatusChip } from '../../components/StatusChip'
import { useCompany } from '../../hooks/useCompany'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { getResponseType } from '../../services/signOffs'
import { toLocalDate } from '../../utils/dates'
import { joinDetails } from '../../utils/details'
import { POST_ICONS } from './postKinds'
import type { MergedPost } from './usePosts'

interface PostRowProps {
    readonly post: MergedPost
}

function PostStatusChip({ post }: PostRowProps) {
    const { t } = useTranslation()
    const responseType = getResponseType(post)

    if (post.needs_action) {
        return (
            <StatusChip
                tone="warning"
                icon={post.requires_signature ? 'draw' : 'eye-outline'}
                label={t(`feed.${responseType}.needed`)}
            />
        )
    }
    if (post.isUnsent) {
        return (
            <StatusChip
                tone="secondary"
                icon="cloud-upload-outline"
                label={t('feed.unsent')}
            />
        )
    }
    return post.acknowledged_at === null ? null : (
        <StatusChip
            tone="success"
            icon="check"
            label={t(`feed.${responseType}.completed`)}
        />
    )
}

export function PostRow({ post }: PostRowProps) {
    const { t } = useTranslation()
    const { formatDate } = useFormatters()
    const { timezone } = useCompany()
    const isAdmin = useIsAdmin()
    const kind = t(`feed.kinds.${post.kind}`)

    return (
        <ListRow
            title={post.title}
            description={joinDetails(
                kind,
                formatDate(toLocalDate(post.created_at, timezone)),
            )}
            leading={
                <IconAvatar
                    icon={POST_ICONS[post.kind]}
                    tone={post.needs_action ? 'warning' : 'primary'}
                />
            }
            trailing={null}
            onPress={() => router.navigate(`/posts/${post.id}`)}
        >
            <Column $gap="sm">
                <Text variant="bodyMedium" numberOfLines={2}>
                    {post.body.split('\n')[0]}
                </Text>
                <WrappingRow>
                    <PostStatusChip post={post} />
                    {isAdmin && (
                        <IconText
                            icon="account-check-outline"
                            text={t(`feed.${getResponseType(post)}.count`, {
                                count: post.acknowledgement_count,
                            })}
                        />
                    )}
                    {post.site_name !== null && (
                        <IconText
                            icon="map-marker-outline"
                            text={post.site_name}
                        />
                    )}
                </WrappingRow>
            </Column>
        </ListRow>
    )
}
