import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { TaskAllocation, TaskTotal } from '../../api/generated'
import { ListCard } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { ProgressBar } from '../../components/ProgressBar'
import { SectionHeader } from '../../components/SectionHeader'
import { NumericText } from '../../components/typography'
import { useDisclosure } from '../../hooks/useDisclosure'
import { joinDetails } from '../../utils/details'
import { formatDuration } from '../../utils/duration'
import { sumPaidMinutes } from './sumPaidMinutes'

const COLLAPSED_ROW_COUNT = 8

interface TaskTotalsProps {
    readonly totals: readonly (TaskAllocation & Partial<TaskTotal>)[]
}

export function TaskTotals({ totals }: TaskTotalsProps) {
    const { t } = useTranslation()
    const allRows = useDisclosure()
    const totalMinutes = sumPaidMinutes(totals)
    const visibleTotals = allRows.isOpen
        ? totals
        : totals.slice(0, COLLAPSED_ROW_COUNT)

    if (totalMinutes === 0 || totals.every(({ job_id }) => job_id === null)) {
        return null
    }
    return (
        <>
            <SectionHeader
                title={t('timeEntries.taskTotals')}
                action={
                    visibleTotals.length < totals.length
                        ? { label: t('common.seeAll'), onPress: allRows.open }
                        : undefined
                }
            />
            <ListCard>
                {visibleTotals.map((total) => {
                    const title =
                        total.task_name ??
                        total.job_name ??
                        t('timeEntries.form.noJob')
                    return (
                        <ListRow
                            key={[
                                total.site_id,
                                total.job_id,
                                total.task_id,
                            ].join()}
                            title={title}
                            description={joinDetails(
                                total.site_name,
                                total.task_name && total.job_name,
                            )}
                            trailing={
                                <Duration variant="titleMedium">
                                    {formatDuration(total.paid_minutes)}
                                </Duration>
                            }
                        >
                            <ProgressBar
                                label={title}
                                progress={total.paid_minutes / totalMinutes}
                            />
                        </ListRow>
                    )
                })}
            </ListCard>
        </>
    )
}

// A common width gives every bar the same scale.
const Duration = styled(NumericText)`
    min-width: 56px;
    text-align: right;
`
