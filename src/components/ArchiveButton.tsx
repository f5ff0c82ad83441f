import { useTranslation } from 'react-i18next'

import { useConfirmation } from '../context/ConfirmationProvider'
import { useSnackbar } from '../context/SnackbarProvider'
import { useAsyncAction } from '../hooks/useAsyncAction'
import { Button } from './Button'

interface ArchiveButtonProps {
    readonly record: { readonly name: string; readonly active: boolean }
    /** What archiving does, for the confirmation. */
    readonly message: string
    readonly onChange: (active: boolean) => Promise<unknown>
}

/** Archives an active record after a confirmation, or restores an archived one. */
export function ArchiveButton({
    record: { name, active },
    message,
    onChange,
}: ArchiveButtonProps) {
    const { t } = useTranslation()
    const requestConfirmation = useConfirmation()
    const showSnackbar = useSnackbar()

    const archiveRecord = async () => {
        const isConfirmed = await requestConfirmation({
            title: t('sites.archive.title', { name }),
            message,
            confirmLabel: t('sites.archive.action'),
        })
        if (isConfirmed) {
            await onChange(false)
            showSnackbar(t('sites.archive.archived', { name }))
        }
    }
    const restoreRecord = async () => {
        await onChange(true)
        showSnackbar(t('sites.archive.restored', { name }))
    }
    const toggle = useAsyncAction(active ? archiveRecord : restoreRecord)

    return (
        <Button
            icon={
                active
                    ? 'archive-arrow-down-outline'
                    : 'archive-arrow-up-outline'
            }
            loading={toggle.isRunning}
            onPress={() => toggle.run()}
        >
            {t(active ? 'sites.archive.action' : 'sites.archive.restore')}
        </Button>
    )
}
