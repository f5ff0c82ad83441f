import { randomUUID } from 'expo-crypto'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import type { UploadFile } from '../../api/media'
import { DateField } from '../../components/form/DateTimeField'
import { DraftNotice } from '../../components/form/DraftNotice'
import { FieldRow } from '../../components/form/FieldRow'
import { FormScreen } from '../../components/form/FormScreen'
import { PhotosField } from '../../components/form/PhotosField'
import { NO_PHOTOS, photosSchema } from '../../components/form/photosSchema'
import { SelectField } from '../../components/form/SelectField'
import { SignatureField } from '../../components/form/SignatureField'
import { TextField } from '../../components/form/TextField'
import { useDraftForm } from '../../components/form/useDraftForm'
import { goBack } from '../../components/navigation/goBack'
import { useDevice } from '../../context/DeviceProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useDefaultSiteId } from '../../hooks/useDefaultSiteId'
import { useSiteOptions } from '../../hooks/useOptions'
import { useToday } from '../../hooks/useToday'
import { i18n } from '../../i18n/i18n'
import { submitDailyReport } from '../../services/dailyReports'
import { useAppDispatch } from '../../store/hooks'

const MAX_NOTES_LENGTH = 20_000

const reportSchema = z.object({
    // Part of the draft, so that submitting a restored draft cannot create a second report.
    id: z.string(),
    site_id: z.string().min(1),
    date: z.string(),
    headcount: z
        .string()
        .trim()
        .regex(/^\d{1,4}$/, {
            error: () => i18n.t('reports.form.invalidHeadcount'),
        }),
    notes: z.string().trim().min(1).max(MAX_NOTES_LENGTH),
    photos: photosSchema,
    signature: z.custom<UploadFile | null>(Boolean, {
        error: () => i18n.t('reports.form.missingSignature'),
    }),
})

type ReportValues = z.infer<typeof reportSchema>

export default function NewDailyReportScreen() {
    const { t } = useTranslation()
    const { sharing } = useDevice()
    const dispatch = useAppDispatch()
    const showSnackbar = useSnackbar()
    const today = useToday()
    const { form, isRestored, closeDraft, discardDraft } = useDraftForm(
        'dailyReport',
        reportSchema,
        {
            id: randomUUID(),
            site_id: useDefaultSiteId(),
            date: today,
            headcount: '',
            notes: '',
            photos: NO_PHOTOS,
            signature: null,
        },
    )
    const { control } = form
    const siteOptions = useSiteOptions(useWatch({ control, name: 'site_id' }))

    const submitReport = async ({ signature, ...values }: ReportValues) => {
        if (!signature) {
            throw new Error('reportSchema accepted a null signature')
        }
        const pdf = await dispatch(
            submitDailyReport({
                ...values,
                headcount: Number(values.headcount),
                photos: values.photos.items,
                signature,
            }),
        )
        closeDraft()
        return pdf
    }

    const sharePdf = (pdf: UploadFile | null) => {
        const showPdfError = () =>
            showSnackbar(t('reports.form.savedWithoutPdf'))
        goBack()
        if (pdf) {
            showSnackbar(t('reports.form.saved'))
            sharing.shareFile(pdf).catch(showPdfError)
        } else {
            showPdfError()
        }
    }

    return (
        <FormScreen
            hasDraft
            title={t('reports.reportTitle')}
            form={form}
            submitLabel={t('reports.form.submit')}
            onSubmit={submitReport}
            onSuccess={sharePdf}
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
                    label={t('reports.date')}
                    maximumDate={today}
                />
                <TextField
                    control={control}
                    name="headcount"
                    label={t('reports.headcount')}
                    keyboardType="number-pad"
                />
            </FieldRow>
            <TextField
                multiline
                control={control}
                name="notes"
                label={t('reports.notes')}
                helperText={t('reports.form.notesHint')}
            />
            <PhotosField
                control={control}
                name="photos"
                label={t('common.photos.title')}
            />
            <SignatureField
                control={control}
                name="signature"
                label={t('reports.signature.label')}
                statement={t('reports.form.statement')}
            />
        </FormScreen>
    )
}
