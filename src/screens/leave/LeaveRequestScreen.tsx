import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useGetLeaveRequestQuery, type LeaveRequest } from '../../api/generated'
import { ButtonRow } from '../../components/Button'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { ApproveButton, ReviewButton, WithdrawButton } from './LeaveActions'
import { LeaveDetails } from './LeaveDetails'

function renderActions(
    leaveRequest: LeaveRequest,
    isAdmin: boolean,
): ReactElement | null {
    const isPending = leaveRequest.status === 'pending'
    if (isAdmin && isPending) {
        return (
            <ButtonRow>
                <ReviewButton leaveRequest={leaveRequest} action="decline" />
                <ApproveButton leaveRequest={leaveRequest} />
            </ButtonRow>
        )
    }
    if (isAdmin && leaveRequest.status === 'approved') {
        return <ReviewButton leaveRequest={leaveRequest} action="cancel" />
    }
    return isPending ? <WithdrawButton leaveRequest={leaveRequest} /> : null
}

export default function LeaveRequestScreen() {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const isAdmin = useIsAdmin()
    const leaveQuery = useGetLeaveRequestQuery({ id })
    const { currentData } = leaveQuery

    return (
        <Screen
            title={
                isAdmin && currentData
                    ? currentData.user_name
                    : t('leave.detailTitle')
            }
            footer={currentData && renderActions(currentData, isAdmin)}
        >
            <QueryState query={leaveQuery}>
                {(leaveRequest) => (
                    <ScrollContent onRefresh={leaveQuery.refetch}>
                        <LeaveDetails leaveRequest={leaveRequest} />
                    </ScrollContent>
                )}
            </QueryState>
        </Screen>
    )
}
