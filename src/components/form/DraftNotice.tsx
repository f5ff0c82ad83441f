import { useTranslation } from 'react-i18next'

import { useConfirmation } from '../../context/ConfirmationProvider'
import { Notice } from '../Notice'

interface DraftNoticeProps {
    readonly onDiscard: () => void
}

export function DraftNotice({ onDiscard }: DraftNoticeProps) {
    const { t } = useTranslation()
    const requestConfirmation = useConfirmation()

    const confirmDiscard = async () => {
        const isConfirmed = await requestConfirmation({
            title: t('common.form.discardDraftTitle'),
            message: t('common.form.discardDraftMessage'),
            confirmLabel: t('common.discard'),
            isDestructive: true,
        })
        if (isConfirmed) {
            onDiscard()
        }
    }

    return (
        <Notice
            tone="secondary"
            icon="content-save-outline"
            message={t('common.form.draftRestored')}
            action={{
                label: t('common.discard'),
                onPress: () => void confirmDiscard(),
            }}
        />
    )
}
