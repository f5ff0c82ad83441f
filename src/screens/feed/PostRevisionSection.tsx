import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import type { PostRevision } from '../../api/generated'
import { Card } from '../../components/Card'
import { SectionHeader } from '../../components/SectionHeader'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { PostAttachments } from './PostAttachments'

export function PostRevisionSection({
    revision,
}: Readonly<{ revision: PostRevision }>) {
    const { t } = useTranslation()
    // The server restricts a removed attachment to admins.
    const canOpenAttachments = useIsAdmin()

    return (
        <>
            <SectionHeader
                title={t('feed.revision.title', { number: revision.number })}
            />
            <Card>
                <Text variant="titleMedium">{revision.title}</Text>
                <Text selectable variant="bodyLarge">
                    {revision.body}
                </Text>
            </Card>
            {canOpenAttachments && <PostAttachments post={revision} />}
        </>
    )
}
