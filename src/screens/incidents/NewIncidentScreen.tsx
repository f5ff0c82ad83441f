import { randomUUID } from 'expo-crypto'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { DateField, TimeField } from '../../components/form/DateTimeField'
import { DraftNotice } from '../../components/form/DraftNotice'
import { FieldRow } from '../../components/form/FieldRow'
import { FormScreen } from '../../components/form/FormScreen'
import { PhotosField } from '../../components/form/PhotosField'
import { NO_PHOTOS, photosSchema } from '../../components/form/photosSchema'
import { SegmentedField } from '../../components/form/SegmentedField'
import { SelectField } from '../../components/form/SelectField'
import { TextField } from '../../components/form/TextField'
import { useDraftForm } from '../../components/form/useDraftForm'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useCompany } from '../../hooks/useCompany'
import { useDefaultSiteId } from '../../hooks/useDefaultSiteId'
import { useNow } from '../../hooks/useNow'
import { useSiteOptions } from '../../hooks/useOptions'
import { i18n } from '../../i18n/i18n'
import { enqueueItem } from '../../services/syncQueue/enqueueItem'
import { useAppDispatch } from '../../store/hooks'
import { toInstant, toLocalDate, toLocalTime } from '../../utils/dates'
import { SEVERITIES, useIncidentOptions } from './incidentAppearance'

const MAX_DESCRIPTION_LENGTH = 10_000

function buildIncidentSchema(timeZone: string) {
    return z
        .object({
            // Part of the draft, so that submitting a restored draft cannot create a second incident.
            id: z.string(),
            site_id: z.string().min(1),
            date: z.string(),
            time: z.string(),
            severity: z.enum(SEVERITIES),
            description: z.string().trim().min(1).max(MAX_DESCRIPTION_LENGTH),
            photos: photosSchema,
        })
        .refine(
            ({ date, time }) =>
                Date.parse(toInstant(date, time, timeZone)) <= Date.now(),
            {
                path: ['time'],
                error: () => i18n.t('incidents.futureTime'),
            },
        )
}

type IncidentValues = z.infer<ReturnType<typeof buildIncidentSchema>>

export default function NewIncidentScreen() {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const showSnackbar = useSnackbar()
    const { timezone } = useCompany()
    const { severityOptions } = useIncidentOptions()
    const now = useNow()
    const today = toLocalDate(now, timezone)
    const { form, isRestored, closeDraft, discardDraft } = useDraftForm(
        'incident',
        buildIncidentSchema(timezone),
        {
            id: randomUUID(),
            site_id: useDefaultSiteId(),
            date: today,
            time: toLocalTime(now, timezone),
            severity: 'low',
            description: '',
            photos: NO_PHOTOS,
        },
    )
    const { control } = form
    const [siteId, severity] = useWatch({
        control,
        name: ['site_id', 'severity'],
    })
    const siteOptions = useSiteOptions(siteId)

    const submitIncident = async ({
        date,
        time,
        photos,
        ...fields
    }: IncidentValues) => {
        await dispatch(
            enqueueItem({
                kind: 'incident',
                payload: {
                    ...fields,
                    at: toInstant(date, time, timezone),
                    photo_ids: photos.items.map(({ id }) => id),
                },
                label:
                    siteOptions.find(({ value }) => value === siteId)?.label ??
                    '',
                files: photos.items,
            }),
        )
        closeDraft()
        showSnackbar(t('incidents.saved'))
    }

    return (
        <FormScreen
            hasDraft
            title={t('incidents.report')}
            form={form}
            submitLabel={t('incidents.send')}
            onSubmit={submitIncident}
        >
            {isRestored && <DraftNotice onDiscard={discardDraft} />}
            <SelectField
                control={control}
                name="site_id"
                label={t('common.site')}
                options={siteOptions}
            />
            <FieldRow>
                <DateField
                    control={control}
                    name="date"
                    label={t('incidents.date')}
                    maximumDate={today}
                />
                <TimeField
                    control={control}
                    name="time"
                    label={t('incidents.time')}
                />
            </FieldRow>
            <SegmentedField
                control={control}
                name="severity"
                label={t('incidents.severity.label')}
                options={severityOptions}
                helperText={
                    severity === 'high'
                        ? t('incidents.highSeverityHint')
                        : undefined
                }
            />
            <TextField
                multiline
                control={control}
                name="description"
                label={t('incidents.description')}
                helperText={t('incidents.descriptionHint')}
            />
            <PhotosField
                control={control}
                name="photos"
                label={t('common.photos.title')}
            />
        </FormScreen>
    )
}
