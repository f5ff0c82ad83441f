import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import {
    type RefusedClockEvent,
    useDismissRefusedClockEventMutation,
    useListRefusedClockEventsQuery,
} from '../../api/generated'
import { Button, ButtonRow } from '../../components/Button'
import { CardSectionList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { IconText } from '../../components/IconText'
import { ListRow } from '../../components/ListRow'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { UserAvatar } from '../../components/UserAvatar'
import { useConfirmation } from '../../context/ConfirmationProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useCompany } from '../../hooks/useCompany'
import { useFormatters } from '../../hooks/useFormatters'
import { toLocalDate } from '../../utils/dates'
import { joinDetails } from '../../utils/details'
import { CardButtons } from './CardButtons'
import { ClockEventRow } from './ClockEventRow'

interface RefusedEventProps {
    readonly event: RefusedClockEvent
}

function openPrefilledEntry({
    id,
    user_id,
    site_id,
    job_id,
    task_id,
    at,
    out_events,
}: RefusedClockEvent): void {
    const outEvent = out_events.at(0)
    router.push({
        pathname: '/time-entries/new',
        params: {
            in_event_id: id,
            user_id,
            site_id,
            job_id: job_id ?? undefined,
            task_id: task_id ?? undefined,
            start: at,
            end: outEvent?.reported_end ?? outEvent?.at,
        },
    })
}

function RefusedEvent({ event }: RefusedEventProps) {
    const { t } = useTranslation()
    const { formatDate } = useFormatters()
    const date = toLocalDate(event.at, useCompany().timezone)
    const requestConfirmation = useConfirmation()
    const showSnackbar = useSnackbar()
    const [dismissEvent] = useDismissRefusedClockEventMutation()

    const dismissal = useAsyncAction(async () => {
        const isConfirmed = await requestConfirmation({
            title: t('timeEntries.refused.dismissTitle'),
            message: t('timeEntries.refused.dismissMessage', {
                name: event.user_name,
            }),
            confirmLabel: t('timeEntries.refused.dismiss'),
            isDestructive: true,
        })
        if (isConfirmed) {
            await dismissEvent({ id: event.id }).unwrap()
            showSnackbar(t('timeEntries.refused.dismissed'))
        }
    })

    return (
        <>
            <ListRow
                title={event.user_name}
                description={joinDetails(formatDate(date), event.site_name)}
                leading={
                    <UserAvatar
                        name={event.user_name}
                        tone="warning"
                        size={48}
                    />
                }
            >
                <IconText
                    icon="alert-outline"
                    tone="warning"
                    text={t(
                        `timeEntries.refused.reasons.${event.refusal_code}`,
                    )}
                />
            </ListRow>
            {[event, ...event.out_events].map((clockEvent) => (
                <ClockEventRow
                    key={clockEvent.id}
                    event={clockEvent}
                    shownDate={date}
                />
            ))}
            <CardButtons>
                <ButtonRow>
                    <Button mode="outlined" onPress={() => dismissal.run()}>
                        {t('timeEntries.refused.dismiss')}
                    </Button>
                    <Button
                        mode="contained"
                        onPress={() => openPrefilledEntry(event)}
                    >
                        {t('timeEntries.form.addTitle')}
                    </Button>
                </ButtonRow>
            </CardButtons>
        </>
    )
}

export default function RefusedClockEventsScreen() {
    const { t } = useTranslation()
    const eventsQuery = useListRefusedClockEventsQuery({})

    return (
        <Screen title={t('timeEntries.refused.title')}>
            <QueryState query={eventsQuery}>
                {({ results }) => (
                    <CardSectionList
                        sections={results.map((event) => ({
                            key: event.id,
                            items: [event],
                        }))}
                        getKey={(event) => event.id}
                        renderItem={(event) => <RefusedEvent event={event} />}
                        emptyState={
                            <EmptyState
                                icon="clock-check-outline"
                                tone="success"
                                title={t('timeEntries.refused.emptyTitle')}
                                description={t(
                                    'timeEntries.refused.emptyDescription',
                                )}
                            />
                        }
                        onRefresh={eventsQuery.refetch}
                    />
                )}
            </QueryState>
        </Screen>
    )
}
