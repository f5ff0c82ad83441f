import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import {
    useConfirmMobileChangeMutation,
    useRequestMobileChangeMutation,
    type MobileChangeRequest,
} from '../../api/generated'
import { EmptyState } from '../../components/EmptyState'
import { FormScreen } from '../../components/form/FormScreen'
import { TextField } from '../../components/form/TextField'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { Screen } from '../../components/Screen'
import { SecondaryText } from '../../components/typography'
import { useCompany } from '../../hooks/useCompany'
import { ContactCodeForm } from './ContactCodeForm'

const mobileChangeSchema = z.object({ mobile: z.string().trim().min(1) })

export default function ChangeMobileScreen() {
    const { t } = useTranslation()
    const { is_sms_configured } = useCompany()
    const [requestMobileChange] = useRequestMobileChangeMutation()
    const [confirmMobileChange] = useConfirmMobileChangeMutation()
    const [sentRequest, setSentRequest] = useState<MobileChangeRequest>()
    const form = useValidatedForm(mobileChangeSchema, { mobile: '' })

    const sendCode = async (mobileChangeRequest: MobileChangeRequest) => {
        await requestMobileChange({ mobileChangeRequest }).unwrap()
        return mobileChangeRequest
    }

    if (!is_sms_configured) {
        return (
            <Screen title={t('profile.mobile.title')}>
                <EmptyState
                    icon="message-off-outline"
                    title={t('profile.mobile.unavailableTitle')}
                    description={t('profile.mobile.unavailableDescription')}
                />
            </Screen>
        )
    }
    if (sentRequest) {
        return (
            <ContactCodeForm
                channel="mobile"
                address={sentRequest.mobile}
                onConfirm={(codeRequest) =>
                    confirmMobileChange({ codeRequest }).unwrap()
                }
                onResend={() => sendCode(sentRequest)}
            />
        )
    }
    return (
        <FormScreen
            title={t('profile.mobile.title')}
            form={form}
            submitLabel={t('profile.code.send')}
            onSubmit={sendCode}
            onSuccess={setSentRequest}
        >
            <SecondaryText variant="bodyLarge">
                {t('profile.mobile.instructions')}
            </SecondaryText>
            <TextField
                control={form.control}
                name="mobile"
                label={t('profile.mobile.new')}
                keyboardType="phone-pad"
                autoComplete="tel"
            />
        </FormScreen>
    )
}
