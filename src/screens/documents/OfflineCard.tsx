import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import type { SiteDocument } from '../../api/generated'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { ProgressBar } from '../../components/ProgressBar'
import { SecondaryText } from '../../components/typography'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useCachedFileCount } from '../../hooks/useCachedFileCount'
import { cacheFile } from '../../services/documentCache'
import { useAppDispatch } from '../../store/hooks'

interface OfflineCardProps {
    readonly documents: readonly SiteDocument[]
}

export function OfflineCard({ documents }: OfflineCardProps) {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const showSnackbar = useSnackbar()
    const cachedCount = useCachedFileCount(documents)
    const fileCount = documents.length
    const progressLabel = t('documents.cachedCount', { cachedCount, fileCount })

    const saveAll = useAsyncAction(async () => {
        for (const siteDocument of documents) {
            await dispatch(cacheFile(siteDocument))
        }
        showSnackbar(t('documents.saved'))
    })

    return (
        <Card>
            <Text variant="titleLarge">{progressLabel}</Text>
            <ProgressBar
                progress={cachedCount / fileCount}
                label={progressLabel}
                tone={cachedCount === fileCount ? 'success' : 'primary'}
            />
            <SecondaryText variant="bodyMedium">
                {t('documents.offlineHint')}
            </SecondaryText>
            {cachedCount < fileCount && (
                <Button
                    mode="contained-tonal"
                    icon="download"
                    loading={saveAll.isRunning}
                    onPress={saveAll.run}
                >
                    {t(
                        saveAll.isRunning
                            ? 'documents.saving'
                            : 'documents.saveAll',
                    )}
                </Button>
            )}
        </Card>
    )
}
