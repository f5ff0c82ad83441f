import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { styled } from 'styled-components/native'

import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { IconText } from '../../components/IconText'
import { WrappingRow } from '../../components/layout'
import { Notice } from '../../components/Notice'
import { Screen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { getResponseType } from '../../services/signOffs'
import { AcknowledgeButton } from './AcknowledgeButton'
import {
    ArchivedNotice,
    PostHeaderActions,
    SignOffLink,
} from './PostAdminControls'
import { PostAttachments } from './PostAttachments'
import { PostLoader } from './PostLoader'
import { PostRevisionSection } from './PostRevisionSection'
import type { MergedPost } from './usePosts'

interface PostProps {
    readonly post: MergedPost
}

function AcknowledgedNotice({ post }: PostProps) {
    const { t } = useTranslation()
    const { formatDateTime } = useFormatters()

    if (post.acknowledged_at === null) {
        return null
    }
    const message = t(`feed.${getResponseType(post)}.completedAt`, {
        time: formatDateTime(post.acknowledged_at),
    })
    return post.isUnsent ? (
        <Notice
            tone="secondary"
            icon="cloud-upload-outline"
            message={`${message} ${t('feed.unsent')}.`}
        />
    ) : (
        <Notice tone="success" icon="check-circle-outline" message={message} />
    )
}

function PostDetails({ post }: PostProps) {
    const { t } = useTranslation()
    const { formatDateTime } = useFormatters()
    const isAdmin = useIsAdmin()
    // An employee can also acknowledge old news, which no longer needs action.
    const canAcknowledge = isAdmin
        ? post.needs_action
        : post.acknowledged_at === null
    const canPresent = isAdmin && post.active && post.kind === 'toolbox'

    return (
        <Screen
            title={t(`feed.kinds.${post.kind}`)}
            actions={isAdmin && <PostHeaderActions post={post} />}
            footer={
                (canAcknowledge || canPresent) && (
                    <>
                        {canPresent && (
                            <Button
                                mode={canAcknowledge ? 'outlined' : 'contained'}
                                icon="presentation"
                                onPress={() =>
                                    router.navigate(`/posts/${post.id}/present`)
                                }
                            >
                                {t('feed.present.action')}
                            </Button>
                        )}
                        {canAcknowledge && <AcknowledgeButton post={post} />}
                    </>
                )
            }
        >
            <ScrollContent>
                {!post.active && <ArchivedNotice post={post} />}
                <Text role="heading" variant="headlineSmall">
                    {post.title}
                </Text>
                <Byline $gap="xs">
                    <IconText icon="account-outline" text={post.author_name} />
                    <IconText
                        icon="clock-outline"
                        text={formatDateTime(post.created_at)}
                    />
                    <IconText
                        icon="map-marker-outline"
                        text={post.site_name ?? t('common.allSites')}
                    />
                </Byline>
                <AcknowledgedNotice post={post} />
                {!isAdmin && post.acknowledged_revisions.length > 0 && (
                    <Notice
                        tone="warning"
                        icon="pencil-outline"
                        message={t('feed.revision.notice')}
                    />
                )}
                {isAdmin && <SignOffLink post={post} />}
                <Card>
                    <Text selectable variant="bodyLarge">
                        {post.body}
                    </Text>
                </Card>
                <PostAttachments post={post} />
                {post.acknowledged_revisions.map((revision) => (
                    <PostRevisionSection
                        key={revision.number}
                        revision={revision}
                    />
                ))}
            </ScrollContent>
        </Screen>
    )
}

export default function PostScreen() {
    return <PostLoader>{(post) => <PostDetails post={post} />}</PostLoader>
}

const Byline = styled(WrappingRow)`
    column-gap: ${({ theme }) => theme.spacing.lg}px;
`
