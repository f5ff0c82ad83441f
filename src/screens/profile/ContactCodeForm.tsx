import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import type { CodeRequest, Profile } from '../../api/generated'
import { FormScreen } from '../../components/form/FormScreen'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { useSnackbar } from '../../context/SnackbarProvider'
import { CodeFields, codeSchema } from './CodeFields'

const codeFormSchema = z.object({ code: codeSchema })

interface ContactCodeFormProps {
    readonly channel: 'email' | 'mobile'
    readonly address: string
    readonly onConfirm: (codeRequest: CodeRequest) => Promise<Profile>
    readonly onResend: () => Promise<unknown>
}

export function ContactCodeForm({
    channel,
    address,
    onConfirm,
    onResend,
}: ContactCodeFormProps) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const form = useValidatedForm(codeFormSchema, { code: '' })

    const confirmCode = async (codeRequest: CodeRequest) => {
        await onConfirm(codeRequest)
        showSnackbar(t(`profile.${channel}.saved`))
    }

    return (
        <FormScreen
            title={t(`profile.${channel}.title`)}
            form={form}
            submitLabel={t('profile.code.confirm')}
            onSubmit={confirmCode}
        >
            <CodeFields
                control={form.control}
                name="code"
                instructions={t(`profile.${channel}.codeSent`, { address })}
                onResend={onResend}
            />
        </FormScreen>
    )
}
