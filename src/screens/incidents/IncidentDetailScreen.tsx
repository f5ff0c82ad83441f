import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { useUpdateIncidentMutation, type Incident } from '../../api/generated'
import { Card, ListCard } from '../../components/Card'
import { FieldFrame } from '../../components/form/FieldFrame'
import { IconAvatar } from '../../components/IconAvatar'
import { IconText } from '../../components/IconText'
import { ListRow } from '../../components/ListRow'
import { PhotoGrid } from '../../components/PhotoGrid'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import { SectionHeader } from '../../components/SectionHeader'
import { SegmentedControl } from '../../components/SegmentedControl'
import { UserAvatar } from '../../components/UserAvatar'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsAdmin } from '../../hooks/useIsAdmin'
import { STATUS_APPEARANCE, useIncidentOptions } from './incidentAppearance'
import { IncidentChips } from './IncidentChips'
import { useIncident, type MergedIncident } from './useIncidents'

interface IncidentProps {
    readonly incident: MergedIncident
}

function StatusControl({ incident }: IncidentProps) {
    const { t } = useTranslation()
    const { statusOptions } = useIncidentOptions()
    const showSnackbar = useSnackbar()
    const [updateIncident] = useUpdateIncidentMutation()

    const changeStatus = useAsyncAction(async (status: Incident['status']) => {
        await updateIncident({
            id: incident.id,
            patchedIncidentStatusRequest: { status },
        }).unwrap()
        showSnackbar(
            t('incidents.statusChanged', {
                status: t(`incidents.status.${status}`),
            }),
        )
    })

    return (
        <FieldFrame label={t('incidents.status.label')}>
            <SegmentedControl
                label={t('incidents.status.label')}
                options={statusOptions}
                value={incident.status}
                onChange={changeStatus.run}
            />
        </FieldFrame>
    )
}

function IncidentDetails({ incident }: IncidentProps) {
    const { t } = useTranslation()
    const { formatDateTime } = useFormatters()

    return (
        <>
            <Card>
                <Text variant="titleLarge">{incident.site_name}</Text>
                <IconText
                    icon="clock-outline"
                    text={formatDateTime(incident.at)}
                />
                <IncidentChips incident={incident} />
            </Card>
            <SectionHeader title={t('incidents.description')} />
            <Card>
                <Text selectable variant="bodyLarge">
                    {incident.description}
                </Text>
            </Card>
            {incident.photo_ids.length > 0 && (
                <PhotoGrid
                    photos={
                        incident.localPhotos ??
                        incident.photo_ids.map((id) => ({ id }))
                    }
                />
            )}
            <ListCard>
                <ListRow
                    title={incident.reporter_name}
                    description={t('incidents.reportedBy')}
                    leading={<UserAvatar name={incident.reporter_name} />}
                />
                {incident.status_changed_at && (
                    <ListRow
                        title={t(`incidents.status.${incident.status}`)}
                        description={t('incidents.statusChangedBy', {
                            name: incident.status_changed_by_name,
                            time: formatDateTime(incident.status_changed_at),
                        })}
                        leading={
                            <IconAvatar
                                {...STATUS_APPEARANCE[incident.status]}
                            />
                        }
                    />
                )}
            </ListCard>
        </>
    )
}

export default function IncidentDetailScreen() {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const isAdmin = useIsAdmin()
    const incidentQuery = useIncident(id)
    const sentIncident = incidentQuery.data?.isUnsent
        ? undefined
        : incidentQuery.data

    return (
        <Screen
            title={t('incidents.detailTitle')}
            footer={
                isAdmin &&
                sentIncident && <StatusControl incident={sentIncident} />
            }
        >
            <QueryState query={incidentQuery}>
                {(incident) => (
                    <ScrollContent
                        onRefresh={sentIncident && incidentQuery.refetch}
                    >
                        <IncidentDetails incident={incident} />
                    </ScrollContent>
                )}
            </QueryState>
        </Screen>
    )
}
