import { useTranslation } from 'react-i18next'

import type { Post } from '../../api/generated'
import { ListRow } from '../../components/ListRow'
import { SignatureImage } from '../../components/signature/SignatureImage'
import { UserAvatar } from '../../components/UserAvatar'
import { useFormatters } from '../../hooks/useFormatters'
import { getSignOffRemarks } from '../../services/signOffs'
import type { MergedSignOff } from './useSignOffs'

interface SignOffRowProps {
    readonly post: Post
    readonly signOff: MergedSignOff
    readonly onPress?: () => void
}

export function SignOffRow({ post, signOff, onPress }: SignOffRowProps) {
    const { t } = useTranslation()
    const { formatDateTime } = useFormatters()
    const { user_name, at, signature_id, localSignature, isUnsent } = signOff
    const lines = [
        at && formatDateTime(at),
        ...getSignOffRemarks(post, signOff),
        isUnsent && t('feed.unsent'),
    ]

    return (
        <ListRow
            title={user_name}
            description={lines.filter(Boolean).join('\n')}
            leading={
                <UserAvatar
                    name={user_name}
                    tone={at === null ? 'primary' : 'success'}
                />
            }
            trailing={
                signature_id === null ? undefined : (
                    <SignatureImage
                        signature={localSignature ?? { id: signature_id }}
                        label={t('reports.signature.of', { name: user_name })}
                        width={96}
                        height={48}
                    />
                )
            }
            onPress={onPress}
        />
    )
}
