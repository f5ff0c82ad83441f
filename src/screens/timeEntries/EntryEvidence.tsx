import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { TimeEntryDetail } from '../../api/generated'
import { ListCard } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { ListRow } from '../../components/ListRow'
import SiteMap, { type SiteMapPin } from '../../components/SiteMap'
import { EntryTimeline } from './EntryTimeline'
import { selectMapSamples } from './mapSamples'

const PIN_TONES = { in: 'success', out: 'primary' } as const

interface EntryEvidenceProps {
    readonly entry: TimeEntryDetail
}

function EntryMap({ entry }: EntryEvidenceProps) {
    const { t } = useTranslation()
    const { geofence, clock_events, location_samples } = entry.evidence

    const buildPins = (eventType: 'in' | 'out') =>
        clock_events.flatMap(({ id, type, lat, lng }): SiteMapPin[] =>
            type === eventType && lat !== null && lng !== null
                ? [
                      {
                          id,
                          lat,
                          lng,
                          label: t(`timeEntries.timeline.pin.${type}`),
                          tone: PIN_TONES[type],
                      },
                  ]
                : [],
        )
    const inPins = buildPins('in')
    const outPins = buildPins('out')
    const samples = selectMapSamples(location_samples, geofence.radius_m)

    return (
        <SiteMap
            geofence={geofence}
            pins={[...inPins, ...outPins]}
            samples={samples}
            path={[...inPins, ...samples, ...outPins]}
        />
    )
}

export function EntryEvidence({ entry }: EntryEvidenceProps) {
    const { t } = useTranslation()

    return (
        <>
            {entry.evidence.clock_events.length > 0 && (
                <>
                    <EntryMap entry={entry} />
                    <EntryTimeline entry={entry} />
                </>
            )}
            <ListCard>
                <ListRow
                    title={t('timeEntries.history.title')}
                    leading={<Icon source="history" />}
                    onPress={() =>
                        router.push(`/time-entries/${entry.id}/history`)
                    }
                />
            </ListCard>
        </>
    )
}
