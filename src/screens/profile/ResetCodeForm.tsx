import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { useConfirmPasswordResetMutation } from '../../api/generated'
import { newPasswordSchema } from '../../components/form/accountSchemas'
import { FormScreen } from '../../components/form/FormScreen'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { useSnackbar } from '../../context/SnackbarProvider'
import { signIn } from '../../services/session/authentication'
import { useAppDispatch } from '../../store/hooks'
import { CodeFields, codeSchema } from './CodeFields'
import { NewPasswordField } from './PasswordFields'

const resetSchema = z.object({ code: codeSchema, password: newPasswordSchema })

interface ResetCodeFormProps {
    readonly email: string
    readonly onResend: () => Promise<unknown>
}

export function ResetCodeForm({ email, onResend }: ResetCodeFormProps) {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const showSnackbar = useSnackbar()
    const [confirmPasswordReset] = useConfirmPasswordResetMutation()
    const form = useValidatedForm(resetSchema, { code: '', password: '' })

    const savePassword = async ({
        code,
        password,
    }: z.infer<typeof resetSchema>) => {
        await confirmPasswordReset({
            passwordResetConfirmationRequest: { email, code, password },
        }).unwrap()
        showSnackbar(t('profile.password.saved'))
        return password
    }
    const signInWithPassword = (password: string) => {
        // The code is consumed, so after a failure only the sign-in screen can try again.
        dispatch(signIn({ email, password })).catch(() =>
            router.dismissTo('/sign-in'),
        )
    }

    return (
        <FormScreen
            title={t('signIn.resetPassword')}
            form={form}
            submitLabel={t('profile.reset.submit')}
            onSubmit={savePassword}
            onSuccess={signInWithPassword}
        >
            <CodeFields
                control={form.control}
                name="code"
                instructions={t('profile.reset.codeSent', { email })}
                onResend={onResend}
            >
                <NewPasswordField control={form.control} name="password" />
            </CodeFields>
        </FormScreen>
    )
}
