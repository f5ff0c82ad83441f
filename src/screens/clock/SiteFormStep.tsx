import { useTranslation } from 'react-i18next'

import type { Form } from '../../api/generated'
import { buildFormResult } from '../../components/clockForm/answers'
import { ClockFormFields } from '../../components/clockForm/ClockFormFields'
import { useClockForm } from '../../components/clockForm/useClockForm'
import { FormScreen } from '../../components/form/FormScreen'
import { Notice } from '../../components/Notice'
import { useFormatters } from '../../hooks/useFormatters'
import { recordClockEvent, type NewClockEvent } from '../../services/clocking'
import { useAppDispatch } from '../../store/hooks'

interface SiteFormStepProps {
    readonly siteForm: Form
    readonly event: NewClockEvent
    readonly onSaved: (eventId: string) => void
}

export function SiteFormStep({ siteForm, event, onSaved }: SiteFormStepProps) {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const { formatDateTime } = useFormatters()
    const form = useClockForm(siteForm.fields)

    return (
        <FormScreen
            title={siteForm.name}
            form={form}
            submitLabel={t('home.form.submit')}
            leaveWarning={{
                title: t('home.in.unsaved'),
                message: t('home.form.leaveMessage'),
                confirmLabel: t('home.form.leave'),
                cancelLabel: t('home.form.stay'),
            }}
            onSubmit={(values) => {
                const { form_answers, files } = buildFormResult(
                    siteForm.fields,
                    values,
                )
                const fields = {
                    ...event.fields,
                    form_version_id: siteForm.version_id,
                    form_answers,
                }
                return dispatch(
                    recordClockEvent({ ...event, fields, formFiles: files }),
                )
            }}
            onSuccess={onSaved}
        >
            <Notice
                tone="warning"
                icon="clipboard-text-outline"
                message={t('home.form.explanation', {
                    time: formatDateTime(event.capture.at),
                })}
            />
            <ClockFormFields control={form.control} fields={siteForm.fields} />
        </FormScreen>
    )
}
