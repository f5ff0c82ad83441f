import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ClockEvent } from '../../api/generated'
import { Icon } from '../../components/Icon'
import { IconText } from '../../components/IconText'
import { ListRow } from '../../components/ListRow'
import { PhotoThumbnail } from '../../components/PhotoGrid'
import { useCompany } from '../../hooks/useCompany'
import { useFormatters } from '../../hooks/useFormatters'
import { toLocalDate } from '../../utils/dates'

const PHOTO_HEIGHT = 56

interface ClockEventRowProps {
    readonly event: ClockEvent
    /** The date that the screen already shows. An event on another date names its own. */
    readonly shownDate: string
}

export function ClockEventRow({ event, shownDate }: ClockEventRowProps) {
    const { t } = useTranslation()
    const { timezone } = useCompany()
    const { formatTime, formatDateTime, formatDistance } = useFormatters()
    const { type, at, distance_m, accuracy_m, inside_fence, note } = event
    const time =
        toLocalDate(at, timezone) === shownDate
            ? formatTime(at)
            : formatDateTime(at)

    return (
        <ListRow
            title={t(`timeEntries.timeline.clocked.${type}`, { time })}
            description={
                distance_m === null || accuracy_m === null
                    ? t('timeEntries.timeline.noLocation')
                    : t('timeEntries.timeline.location', {
                          distance: formatDistance(distance_m),
                          accuracy: formatDistance(accuracy_m),
                      })
            }
            descriptionTone={inside_fence ? undefined : 'warning'}
            leading={
                <PhotoThumbnail
                    photo={{ id: event.photo_id }}
                    label={t(`timeEntries.timeline.photo.${type}`)}
                    height={PHOTO_HEIGHT}
                />
            }
            trailing={
                inside_fence !== null && (
                    <View
                        accessible
                        role="img"
                        aria-label={t(
                            inside_fence
                                ? 'timeEntries.timeline.onSite'
                                : 'timeEntries.timeline.outsideSite',
                        )}
                    >
                        {inside_fence ? (
                            <Icon
                                source="check-circle-outline"
                                tone="success"
                            />
                        ) : (
                            <Icon
                                source="map-marker-alert-outline"
                                tone="warning"
                            />
                        )}
                    </View>
                )
            }
        >
            {note ? <IconText icon="comment-text-outline" text={note} /> : null}
        </ListRow>
    )
}
