import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import {
    useRequestPasswordResetMutation,
    type PasswordResetRequest,
} from '../../api/generated'
import { emailSchema } from '../../components/form/accountSchemas'
import { FormScreen } from '../../components/form/FormScreen'
import { EMAIL_INPUT_PROPS } from '../../components/form/keyboards'
import { TextField } from '../../components/form/TextField'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { SecondaryText } from '../../components/typography'
import { ResetCodeForm } from './ResetCodeForm'

const resetRequestSchema = z.object({ email: emailSchema })

export default function ResetPasswordScreen() {
    const { t } = useTranslation()
    const [requestPasswordReset] = useRequestPasswordResetMutation()
    const [sentRequest, setSentRequest] = useState<PasswordResetRequest>()
    const form = useValidatedForm(resetRequestSchema, { email: '' })

    const sendCode = async (passwordResetRequest: PasswordResetRequest) => {
        await requestPasswordReset({ passwordResetRequest }).unwrap()
        return passwordResetRequest
    }

    if (sentRequest) {
        return (
            <ResetCodeForm
                email={sentRequest.email}
                onResend={() => sendCode(sentRequest)}
            />
        )
    }
    return (
        <FormScreen
            title={t('signIn.resetPassword')}
            form={form}
            submitLabel={t('profile.code.send')}
            onSubmit={sendCode}
            onSuccess={setSentRequest}
        >
            <SecondaryText variant="bodyLarge">
                {t('profile.reset.instructions')}
            </SecondaryText>
            <TextField
                control={form.control}
                name="email"
                label={t('employees.fields.email')}
                autoComplete="email"
                {...EMAIL_INPUT_PROPS}
            />
        </FormScreen>
    )
}
