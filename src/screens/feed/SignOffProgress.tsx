import { useTranslation } from 'react-i18next'

import type { Post, SignOff } from '../../api/generated'
import { ProgressBar } from '../../components/ProgressBar'
import { SecondaryText } from '../../components/typography'
import { getResponseType, partitionSignOffs } from '../../services/signOffs'

interface SignOffProgressProps {
    readonly post: Post
    readonly signOffs: readonly SignOff[]
}

export function SignOffProgress({ post, signOffs }: SignOffProgressProps) {
    const { t } = useTranslation()
    const completed = partitionSignOffs(signOffs).completed.length
    const total = signOffs.length
    const label = t(`feed.${getResponseType(post)}.progress`, {
        completed,
        total,
    })

    return (
        <>
            <SecondaryText variant="bodyMedium">{label}</SecondaryText>
            {total > 0 && (
                <ProgressBar
                    progress={completed / total}
                    label={label}
                    tone="success"
                />
            )}
        </>
    )
}
