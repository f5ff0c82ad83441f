import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import {
    useConfirmEmailChangeMutation,
    useRequestEmailChangeMutation,
    type EmailChangeRequest,
} from '../../api/generated'
import { emailSchema } from '../../components/form/accountSchemas'
import { FormScreen } from '../../components/form/FormScreen'
import { EMAIL_INPUT_PROPS } from '../../components/form/keyboards'
import { TextField } from '../../components/form/TextField'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { SecondaryText } from '../../components/typography'
import { ContactCodeForm } from './ContactCodeForm'
import { CurrentPasswordField } from './PasswordFields'

const emailChangeSchema = z.object({
    email: emailSchema,
    current_password: z.string().min(1),
})

export default function ChangeEmailScreen() {
    const { t } = useTranslation()
    const [requestEmailChange] = useRequestEmailChangeMutation()
    const [confirmEmailChange] = useConfirmEmailChangeMutation()
    const [sentRequest, setSentRequest] = useState<EmailChangeRequest>()
    const form = useValidatedForm(emailChangeSchema, {
        email: '',
        current_password: '',
    })

    const sendCode = async (emailChangeRequest: EmailChangeRequest) => {
        await requestEmailChange({ emailChangeRequest }).unwrap()
        return emailChangeRequest
    }

    if (sentRequest) {
        return (
            <ContactCodeForm
                channel="email"
                address={sentRequest.email}
                onConfirm={(codeRequest) =>
                    confirmEmailChange({ codeRequest }).unwrap()
                }
                onResend={() => sendCode(sentRequest)}
            />
        )
    }
    return (
        <FormScreen
            title={t('profile.email.title')}
            form={form}
            submitLabel={t('profile.code.send')}
            onSubmit={sendCode}
            onSuccess={setSentRequest}
        >
            <SecondaryText variant="bodyLarge">
                {t('profile.email.instructions')}
            </SecondaryText>
            <TextField
                control={form.control}
                name="email"
                label={t('profile.email.new')}
                autoComplete="email"
                {...EMAIL_INPUT_PROPS}
            />
            <CurrentPasswordField
                control={form.control}
                name="current_password"
            />
        </FormScreen>
    )
}
