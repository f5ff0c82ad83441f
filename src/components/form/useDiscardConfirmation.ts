import { useTranslation } from 'react-i18next'

import { useConfirmation } from '../../context/ConfirmationProvider'

export interface DiscardTexts {
    readonly title: string
    readonly message: string
    readonly confirmLabel: string
    readonly cancelLabel: string
}

/** Returns a function that resolves to true if the user agrees to lose unsaved input. */
export function useDiscardConfirmation(
    texts?: DiscardTexts,
): () => Promise<boolean> {
    const { t } = useTranslation()
    const requestConfirmation = useConfirmation()

    return () =>
        requestConfirmation({
            title: t('common.form.discardTitle'),
            message: t('common.form.discardMessage'),
            confirmLabel: t('common.discard'),
            cancelLabel: t('common.form.keepEditing'),
            isDestructive: true,
            ...texts,
        })
}
