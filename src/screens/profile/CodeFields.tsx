import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { Button } from '../../components/Button'
import { TextField } from '../../components/form/TextField'
import type { FieldProps } from '../../components/form/useField'
import { SecondaryText } from '../../components/typography'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { i18n } from '../../i18n/i18n'

export const codeSchema = z
    .string()
    .trim()
    .regex(/^\d{6}$/, { error: () => i18n.t('profile.code.invalid') })

interface CodeFieldsProps<Values extends FieldValues> extends Omit<
    FieldProps<Values>,
    'label'
> {
    /** Says where the code was sent. */
    readonly instructions: string
    /** Further fields, between the code and the resend button. */
    readonly children?: ReactNode
    readonly onResend: () => Promise<unknown>
}

export function CodeFields<Values extends FieldValues>({
    instructions,
    children,
    onResend,
    ...fieldProps
}: CodeFieldsProps<Values>) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const resendCode = useAsyncAction(async () => {
        await onResend()
        showSnackbar(t('profile.code.resent'))
    })

    return (
        <>
            <SecondaryText variant="bodyLarge">{instructions}</SecondaryText>
            <TextField
                {...fieldProps}
                label={t('profile.code.label')}
                helperText={t('profile.code.help')}
                keyboardType="number-pad"
                autoComplete="one-time-code"
            />
            {children}
            <Button
                loading={resendCode.isRunning}
                onPress={() => resendCode.run()}
            >
                {t('profile.code.resend')}
            </Button>
        </>
    )
}
