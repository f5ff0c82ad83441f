import { useTranslation } from 'react-i18next'

import type { Post } from '../../api/generated'

export const POST_KINDS = ['toolbox', 'order', 'news'] as const

export const POST_ICONS: Record<Post['kind'], string> = {
    toolbox: 'hard-hat',
    order: 'shield-account-outline',
    news: 'bullhorn-outline',
}

export function usePostKindOptions() {
    const { t } = useTranslation()
    return POST_KINDS.map((value) => ({
        value,
        label: t(`feed.kinds.${value}`),
    }))
}
