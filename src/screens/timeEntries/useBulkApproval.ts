import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import {
    type TimeEntry,
    useApproveTimeEntriesMutation,
} from '../../api/generated'
import { useConfirmation } from '../../context/ConfirmationProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { formatDuration } from '../../utils/duration'
import type { EntryFilters } from './entryFilters'
import { sumPaidMinutes } from './sumPaidMinutes'
import { useWaitingEntriesFetcher } from './useWaitingEntriesFetcher'

const MAX_BATCH_SIZE = 2000

/** Approves the unflagged waiting entries that match `filters`, in the versions that the dialog counted. */
export function useBulkApproval(filters: EntryFilters) {
    const { t } = useTranslation()
    const fetchWaitingEntries = useWaitingEntriesFetcher()
    const requestConfirmation = useConfirmation()
    const showSnackbar = useSnackbar()
    const [approveBatch] = useApproveTimeEntriesMutation()

    const approveEntries = async (entries: readonly TimeEntry[]) => {
        const versions = entries.map(({ id, updated_at }) => ({
            id,
            expected_updated_at: updated_at,
        }))
        let approvedCount = 0
        for (let index = 0; index < versions.length; index += MAX_BATCH_SIZE) {
            const batch = versions.slice(index, index + MAX_BATCH_SIZE)
            const { approved_ids } = await approveBatch({
                bulkApprovalRequest: { entries: batch },
            }).unwrap()
            approvedCount += approved_ids.length
        }
        return approvedCount
    }

    return useAsyncAction(async () => {
        const entries = await fetchWaitingEntries({
            ...filters,
            flagged: false,
        })
        if (entries.length === 0) {
            showSnackbar(t('timeEntries.bulk.noneLeft'))
            return
        }
        const paidMinutes = sumPaidMinutes(entries)
        const isConfirmed = await requestConfirmation({
            title: t('timeEntries.bulk.confirmTitle', {
                count: entries.length,
            }),
            message: t('timeEntries.bulk.confirmMessage', {
                hours: formatDuration(paidMinutes),
            }),
            confirmLabel: t('timeEntries.review.approve'),
        })
        if (!isConfirmed) {
            return
        }

        const approvedCount = await approveEntries(entries)
        const skippedCount = entries.length - approvedCount
        const sentences = [
            t('timeEntries.bulk.approved', { count: approvedCount }),
        ]
        if (skippedCount > 0) {
            sentences.push(
                t('timeEntries.bulk.skipped', { count: skippedCount }),
            )
        }
        // The list is ordered from the newest entry to the oldest.
        const range = {
            start_date: filters.startDate ?? entries.at(-1)?.work_date,
            end_date: filters.endDate ?? entries.at(0)?.work_date,
        }
        showSnackbar(sentences.join(' '), {
            label: t('timeEntries.bulk.export'),
            onPress: () =>
                router.push({ pathname: '/payroll-export', params: range }),
        })
    })
}
