import { useTranslation } from 'react-i18next'

import {
    useUpdateCompanyMutation,
    type PatchedCompanyRequest,
} from '../../api/generated'
import { useSnackbar } from '../../context/SnackbarProvider'

export function useCompanyUpdate() {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const [updateCompany] = useUpdateCompanyMutation()

    return async (patchedCompanyRequest: PatchedCompanyRequest) => {
        await updateCompany({ patchedCompanyRequest }).unwrap()
        showSnackbar(t('company.saved'))
    }
}
