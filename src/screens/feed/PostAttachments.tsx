import { useTranslation } from 'react-i18next'

import type { Post } from '../../api/generated'
import { ListCard } from '../../components/Card'
import { DocumentRow } from '../../components/DocumentRow'
import { SectionHeader } from '../../components/SectionHeader'
import { toRemoteFile } from '../../services/documentCache'

export function PostAttachments({
    post,
}: Readonly<{ post: Pick<Post, 'attachments'> }>) {
    const { t } = useTranslation()

    if (post.attachments.length === 0) {
        return null
    }
    return (
        <>
            <SectionHeader title={t('feed.attachments')} />
            <ListCard>
                {post.attachments.map((file) => (
                    <DocumentRow key={file.id} file={toRemoteFile(file)} />
                ))}
            </ListCard>
        </>
    )
}
