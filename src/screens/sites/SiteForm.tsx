import { useTranslation } from 'react-i18next'

import {
    useListEmployeesQuery,
    type Site,
    type SiteRequest,
} from '../../api/generated'
import { FormScreen } from '../../components/form/FormScreen'
import {
    MultiSelectField,
    SelectField,
} from '../../components/form/SelectField'
import { TextField } from '../../components/form/TextField'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { toOptions } from '../../hooks/useOptions'
import { formsQuery } from '../../store/offline/clocking'
import { toCoordinatesText } from './coordinates'
import { GeofenceFields } from './GeofenceFields'
import { buildSiteRequest, siteSchema, type SiteValues } from './siteSchema'

const DEFAULT_RADIUS_M = 100

interface SiteFormProps {
    readonly site?: Site
    readonly onSave: (request: SiteRequest) => Promise<Site>
    readonly onSuccess?: (site: Site) => void
}

export function SiteForm({ site, onSave, onSuccess }: SiteFormProps) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const admins = useListEmployeesQuery({ role: 'admin' }).data?.results
    const clockForms = useOfflineQuery(formsQuery).data
    const form = useValidatedForm(siteSchema, {
        name: site?.name ?? '',
        coordinates: site ? toCoordinatesText(site) : '',
        radius_m: site?.radius_m ?? DEFAULT_RADIUS_M,
        manager_ids: site?.manager_ids ?? [],
        form_id: site?.form_id ?? null,
    })

    const saveSite = async (values: SiteValues) => {
        const savedSite = await onSave(buildSiteRequest(values))
        showSnackbar(t('sites.saved'))
        return savedSite
    }

    return (
        <FormScreen
            title={t(site ? 'sites.edit' : 'sites.add')}
            form={form}
            onSubmit={saveSite}
            onSuccess={onSuccess}
        >
            <TextField
                control={form.control}
                name="name"
                label={t('sites.name')}
                autoCapitalize="words"
            />
            <GeofenceFields form={form} />
            <MultiSelectField
                control={form.control}
                name="manager_ids"
                label={t('sites.managers')}
                helperText={t('sites.managersHelp')}
                options={toOptions(admins)}
            />
            <SelectField<SiteValues, string | null>
                control={form.control}
                name="form_id"
                label={t('sites.form')}
                options={[
                    { value: null, label: t('sites.noForm') },
                    ...toOptions(clockForms),
                ]}
            />
        </FormScreen>
    )
}
