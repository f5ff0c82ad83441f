import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Post } from '../../api/generated'
import { ListRow } from '../../components/ListRow'
import { UserAvatar } from '../../components/UserAvatar'
import { useFormatters } from '../../hooks/useFormatters'
import { getSignOffRemarks } from '../../services/signOffs'
import type { MergedSignOff } from './useSignOffs'

interface SignOffRowProps {
    readonly post: Post
    readonly signOff: MergedSignOff
    readonly trailing?: ReactNode
    readonly onPress?: () => void
}

export function SignOffRow({
    post,
    signOff,
    trailing,
    onPress,
}: SignOffRowProps) {
    const { t } = useTranslation()
    const { formatDateTime } = useFormatters()
    const { user_name, at, isUnsent } = signOff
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
            trailing={trailing}
            onPress={onPress}
        />
    )
}
