import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import {
    type TimeEntry,
    useApproveTimeEntryMutation,
    useRejectTimeEntryMutation,
    useReopenTimeEntryMutation,
} from '../../api/generated'
import { Button, ButtonRow } from '../../components/Button'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { ReasonSheet } from './ReasonSheet'

interface EntryActionsProps {
    readonly entry: TimeEntry
    /** Runs after an approval or a rejection. */
    readonly onDecided?: () => void
}

export function openEntryEditor(entryId: string): void {
    router.push(`/time-entries/${entryId}/edit`)
}

function DecisionButtons({ entry, onDecided }: EntryActionsProps) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const rejectionSheet = useDisclosure()
    const [approveEntry] = useApproveTimeEntryMutation()
    const [rejectEntry] = useRejectTimeEntryMutation()
    const { id, user_name, updated_at } = entry

    const approval = useAsyncAction(async () => {
        await approveEntry({
            id,
            expectedVersionRequest: { expected_updated_at: updated_at },
        }).unwrap()
        showSnackbar(t('timeEntries.review.approved', { name: user_name }))
        onDecided?.()
    })

    const submitRejection = async (review_comment: string) => {
        await rejectEntry({
            id,
            entryRejectionRequest: {
                review_comment,
                expected_updated_at: updated_at,
            },
        }).unwrap()
        rejectionSheet.close()
        showSnackbar(t('timeEntries.review.rejected', { name: user_name }))
        onDecided?.()
    }

    return (
        <>
            <ButtonRow>
                <Button mode="outlined" onPress={rejectionSheet.open}>
                    {t('timeEntries.review.reject')}
                </Button>
                <Button
                    mode="contained"
                    loading={approval.isRunning}
                    onPress={() => approval.run()}
                >
                    {t('timeEntries.review.approve')}
                </Button>
            </ButtonRow>
            <ReasonSheet
                isOpen={rejectionSheet.isOpen}
                title={t('timeEntries.review.rejectTitle')}
                subtitle={t('timeEntries.review.rejectHint', {
                    name: user_name,
                })}
                fieldLabel={t('timeEntries.review.comment')}
                onSubmit={submitRejection}
                onClose={rejectionSheet.close}
            />
        </>
    )
}

function ReopenButton({ entry }: EntryActionsProps) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const sheet = useDisclosure()
    const [reopenEntry] = useReopenTimeEntryMutation()

    const submitReopening = async (edit_reason: string) => {
        await reopenEntry({
            id: entry.id,
            entryReopeningRequest: {
                edit_reason,
                expected_updated_at: entry.updated_at,
            },
        }).unwrap()
        sheet.close()
        showSnackbar(t('timeEntries.review.reopened'))
    }

    return (
        <>
            <Button
                mode="outlined"
                icon="lock-open-outline"
                onPress={sheet.open}
            >
                {t('timeEntries.review.reopen')}
            </Button>
            <ReasonSheet
                isOpen={sheet.isOpen}
                title={t('timeEntries.review.reopenTitle')}
                subtitle={t('timeEntries.review.reopenHint')}
                fieldLabel={t('timeEntries.form.reason')}
                onSubmit={submitReopening}
                onClose={sheet.close}
            />
        </>
    )
}

/** The next steps for an entry in its status. An employee has one only after a rejection. */
export function EntryActions({ entry, onDecided }: EntryActionsProps) {
    const { t } = useTranslation()
    const isAdmin = useIsAdmin()

    switch (entry.status) {
        case 'open':
            return (
                <Button
                    mode="contained-tonal"
                    icon="timer-off-outline"
                    onPress={() => openEntryEditor(entry.id)}
                >
                    {t('timeEntries.form.closeTitle')}
                </Button>
            )
        case 'submitted':
            return <DecisionButtons entry={entry} onDecided={onDecided} />
        case 'approved':
            return <ReopenButton entry={entry} />
        case 'rejected':
            return (
                <ButtonRow>
                    {isAdmin && <ReopenButton entry={entry} />}
                    <Button
                        mode="contained"
                        onPress={() => openEntryEditor(entry.id)}
                    >
                        {t('timeEntries.review.correct')}
                    </Button>
                </ButtonRow>
            )
    }
}
