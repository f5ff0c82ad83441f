import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import {
    useChangePasswordMutation,
    type PasswordChangeRequest,
} from '../../api/generated'
import { newPasswordSchema } from '../../components/form/accountSchemas'
import { FormScreen } from '../../components/form/FormScreen'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { SecondaryText } from '../../components/typography'
import { useSnackbar } from '../../context/SnackbarProvider'
import { CurrentPasswordField, NewPasswordField } from './PasswordFields'

const passwordChangeSchema = z.object({
    current_password: z.string().min(1),
    new_password: newPasswordSchema,
})

export default function ChangePasswordScreen() {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const [changePassword] = useChangePasswordMutation()
    const form = useValidatedForm(passwordChangeSchema, {
        current_password: '',
        new_password: '',
    })

    const savePassword = async (
        passwordChangeRequest: PasswordChangeRequest,
    ) => {
        // The session slice stores the token in the response.
        await changePassword({ passwordChangeRequest }).unwrap()
        showSnackbar(t('profile.password.saved'))
    }

    return (
        <FormScreen
            title={t('profile.password.title')}
            form={form}
            onSubmit={savePassword}
        >
            <SecondaryText variant="bodyLarge">
                {t('profile.password.instructions')}
            </SecondaryText>
            <CurrentPasswordField
                control={form.control}
                name="current_password"
            />
            <NewPasswordField control={form.control} name="new_password" />
        </FormScreen>
    )
}
