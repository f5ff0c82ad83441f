import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import type { Licence, LicenceRequest } from '../../api/generated'
import { DateField } from '../../components/form/DateTimeField'
import { FormScreen } from '../../components/form/FormScreen'
import { SelectField } from '../../components/form/SelectField'
import { TextField } from '../../components/form/TextField'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { IconText } from '../../components/IconText'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useEmployeeOptions } from '../../hooks/useOptions'
import { toRemoteFile, type RemoteFile } from '../../services/documentCache'
import { ScanField } from './ScanField'

const licenceSchema = z.object({
    user_id: z.string().min(1),
    title: z.string().trim().min(1).max(200),
    number: z.string().trim().max(100),
    expires_on: z.string().min(1),
    scan: z.custom<RemoteFile | null>(),
})

interface LicenceFormProps {
    /** A stored licence, or the values that a new one starts with. */
    readonly licence: Partial<Licence>
    readonly actions?: ReactNode
    readonly onSave: (request: LicenceRequest) => Promise<Licence>
}

export function LicenceForm({ licence, actions, onSave }: LicenceFormProps) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const employeeOptions = useEmployeeOptions(licence.user_id)
    const form = useValidatedForm(licenceSchema, {
        user_id: licence.user_id ?? '',
        title: licence.title ?? '',
        number: licence.number ?? '',
        expires_on: licence.expires_on ?? '',
        scan: licence.scan ? toRemoteFile(licence.scan) : null,
    })
    const { control } = form

    const saveLicence = async ({
        scan,
        ...values
    }: z.infer<typeof licenceSchema>) => {
        await onSave({ ...values, scan_id: scan?.file_id ?? null })
        showSnackbar(t('licences.saved'))
    }

    return (
        <FormScreen
            title={t(licence.id ? 'licences.edit' : 'licences.add')}
            form={form}
            actions={actions}
            onSubmit={saveLicence}
        >
            {licence.user_name ? (
                <IconText icon="account-outline" text={licence.user_name} />
            ) : (
                <SelectField
                    control={control}
                    name="user_id"
                    label={t('common.person')}
                    options={employeeOptions}
                />
            )}
            <TextField
                control={control}
                name="title"
                label={t('licences.name')}
            />
            <TextField
                control={control}
                name="number"
                label={t('licences.number')}
                autoCapitalize="characters"
                autoCorrect={false}
            />
            <DateField
                control={control}
                name="expires_on"
                label={t('licences.expiryDate')}
                helperText={t('licences.expiryHelp')}
            />
            <ScanField
                control={control}
                name="scan"
                label={t('licences.scan')}
                helperText={t('licences.scanHelp')}
            />
        </FormScreen>
    )
}
