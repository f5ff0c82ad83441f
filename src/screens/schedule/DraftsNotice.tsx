import { useTranslation } from 'react-i18next'

import { usePublishWeekMutation, type Shift } from '../../api/generated'
import { Notice } from '../../components/Notice'
import { useConfirmation } from '../../context/ConfirmationProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useFormatters } from '../../hooks/useFormatters'
import type { DateRange } from '../../utils/dates'
import { countEmployees } from './shifts'
import type { ScheduleFilters } from './useWeekShifts'

interface DraftsNoticeProps {
    readonly drafts: readonly Shift[]
    readonly week: DateRange
    readonly filters: ScheduleFilters
}

export function DraftsNotice({ drafts, week, filters }: DraftsNoticeProps) {
    const { t } = useTranslation()
    const { formatDateRange } = useFormatters()
    const requestConfirmation = useConfirmation()
    const showSnackbar = useSnackbar()
    const [publishWeek] = usePublishWeekMutation()

    const publishAction = useAsyncAction(async () => {
        const isConfirmed = await requestConfirmation({
            title: t('schedule.publish.confirmTitle', { count: drafts.length }),
            message: t('schedule.publish.confirmMessage', {
                count: countEmployees(drafts),
                week: formatDateRange(week),
            }),
            confirmLabel: t('schedule.publish.action'),
        })
        if (!isConfirmed) {
            return
        }
        const { published_count } = await publishWeek({
            publishWeekRequest: { start_date: week.start_date, ...filters },
        }).unwrap()
        showSnackbar(t('schedule.publish.done', { count: published_count }))
    })

    return (
        <Notice
            tone="primary"
            icon="pencil-outline"
            message={t('schedule.publish.draftCount', { count: drafts.length })}
            action={{
                label: t('schedule.publish.action'),
                onPress: publishAction.run,
            }}
        />
    )
}
