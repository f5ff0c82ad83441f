import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import type { Site } from '../../api/generated'
import { Button } from '../../components/Button'
import { SubmitButton } from '../../components/form/SubmitButton'
import { TextField } from '../../components/form/TextField'
import { useFormSubmission } from '../../components/form/useFormSubmission'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { IconAvatar } from '../../components/IconAvatar'
import { Sheet } from '../../components/Sheet'
import SiteMap from '../../components/SiteMap'
import { SecondaryText } from '../../components/typography'
import { useFormatters } from '../../hooks/useFormatters'
import type { ClockEventFields } from '../../services/clocking'
import type { LocationFix } from '../../services/locationFix'
import { calculateDistanceM } from '../../utils/geofence'

const noteSchema = z.object({ note: z.string().trim().max(500) })

interface OutsideFenceSheetProps {
    readonly type: ClockEventFields['type']
    readonly site: Site
    readonly fix: LocationFix
    readonly onConfirm: (note: string) => Promise<void>
    readonly onCheckAgain: () => void
}

export function OutsideFenceSheet({
    type,
    site,
    fix,
    onConfirm,
    onCheckAgain,
}: OutsideFenceSheetProps) {
    const { t } = useTranslation()
    const { formatDistance } = useFormatters()
    const form = useValidatedForm(noteSchema, { note: '' })
    const submission = useFormSubmission(form, ({ note }) => onConfirm(note))
    const distance = formatDistance(calculateDistanceM(fix, site))

    return (
        <Sheet
            title={t('home.outside.title')}
            subtitle={t('home.outside.distance', { distance, site: site.name })}
            leading={
                <IconAvatar icon="map-marker-alert-outline" tone="warning" />
            }
            onClose={onCheckAgain}
        >
            <SiteMap
                geofence={site}
                pins={[
                    {
                        id: 'fix',
                        label: t('home.outside.you'),
                        tone: 'warning',
                        lat: fix.lat,
                        lng: fix.lng,
                    },
                ]}
                path={[site, fix]}
                height={160}
            />
            <SecondaryText variant="bodyMedium">
                {t(`home.${type}.outsideExplanation`)}
            </SecondaryText>
            <TextField
                control={form.control}
                name="note"
                label={t('home.outside.note')}
            />
            <SubmitButton
                label={t(`home.${type}.anyway`)}
                submission={submission}
            />
            <Button disabled={submission.isSubmitting} onPress={onCheckAgain}>
                {t('home.outside.checkAgain')}
            </Button>
        </Sheet>
    )
}
