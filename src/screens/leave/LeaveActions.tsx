import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import {
    useApproveLeaveRequestMutation,
    useCancelLeaveRequestMutation,
    useDeclineLeaveRequestMutation,
    useWithdrawLeaveRequestMutation,
    type LeaveRequest,
} from '../../api/generated'
import { Button } from '../../components/Button'
import { SubmitButton } from '../../components/form/SubmitButton'
import { TextField } from '../../components/form/TextField'
import { useFormSubmission } from '../../components/form/useFormSubmission'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { Sheet } from '../../components/Sheet'
import { useConfirmation } from '../../context/ConfirmationProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useDisclosure } from '../../hooks/useDisclosure'

const declineSchema = z.object({ review_comment: z.string().max(1000) })

interface LeaveActionProps {
    readonly leaveRequest: LeaveRequest
}

interface ReviewButtonProps extends LeaveActionProps {
    readonly action: 'decline' | 'cancel'
}

export function ApproveButton({ leaveRequest }: LeaveActionProps) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const [approveLeaveRequest] = useApproveLeaveRequestMutation()

    const approveAction = useAsyncAction(async () => {
        await approveLeaveRequest({
            id: leaveRequest.id,
            leaveReviewRequest: {},
        }).unwrap()
        showSnackbar(t('leave.approve.done'))
    })

    return (
        <Button
            mode="contained"
            loading={approveAction.isRunning}
            onPress={approveAction.run}
        >
            {t('leave.approve.action')}
        </Button>
    )
}

/** Asks for an optional reason, then declines a pending request or cancels approved leave. */
export function ReviewButton({ leaveRequest, action }: ReviewButtonProps) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const sheet = useDisclosure()
    const [declineLeaveRequest] = useDeclineLeaveRequestMutation()
    const [cancelLeaveRequest] = useCancelLeaveRequestMutation()
    const sendReview =
        action === 'cancel' ? cancelLeaveRequest : declineLeaveRequest

    const form = useValidatedForm(declineSchema, { review_comment: '' })
    const submission = useFormSubmission(form, async (values) => {
        await sendReview({
            id: leaveRequest.id,
            leaveReviewRequest: values,
        }).unwrap()
        showSnackbar(t(`leave.${action}.done`))
        sheet.close()
    })

    return (
        <>
            <Button mode="outlined" onPress={sheet.open}>
                {t(`leave.${action}.action`)}
            </Button>
            {sheet.isOpen && (
                <Sheet
                    title={t(`leave.${action}.confirmTitle`)}
                    subtitle={t('leave.willBeTold', {
                        name: leaveRequest.user_name,
                    })}
                    onClose={sheet.close}
                >
                    <TextField
                        control={form.control}
                        name="review_comment"
                        label={t('leave.reason')}
                        multiline
                    />
                    <SubmitButton
                        label={t(`leave.${action}.confirm`)}
                        submission={submission}
                    />
                </Sheet>
            )}
        </>
    )
}

export function WithdrawButton({ leaveRequest }: LeaveActionProps) {
    const { t } = useTranslation()
    const requestConfirmation = useConfirmation()
    const showSnackbar = useSnackbar()
    const [withdrawLeaveRequest] = useWithdrawLeaveRequestMutation()

    const withdrawAction = useAsyncAction(async () => {
        const isConfirmed = await requestConfirmation({
            title: t('leave.withdraw.confirmTitle'),
            message: t('leave.withdraw.confirmMessage'),
            confirmLabel: t('leave.withdraw.confirm'),
            isDestructive: true,
        })
        if (isConfirmed) {
            await withdrawLeaveRequest({ id: leaveRequest.id }).unwrap()
            showSnackbar(t('leave.withdraw.done'))
        }
    })

    return (
        <Button mode="outlined" isDestructive onPress={withdrawAction.run}>
            {t('leave.withdraw.action')}
        </Button>
    )
}
