import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { PasswordField } from '../../components/form/TextField'
import type { FieldProps } from '../../components/form/useField'

type PasswordFieldProps<Values extends FieldValues> = Omit<
    FieldProps<Values>,
    'label'
>

export function CurrentPasswordField<Values extends FieldValues>(
    props: PasswordFieldProps<Values>,
) {
    const { t } = useTranslation()

    return (
        <PasswordField
            {...props}
            label={t('profile.password.current')}
            autoComplete="current-password"
        />
    )
}

export function NewPasswordField<Values extends FieldValues>(
    props: PasswordFieldProps<Values>,
) {
    const { t } = useTranslation()

    return (
        <PasswordField
            {...props}
            label={t('profile.password.new')}
            helperText={t('profile.password.help')}
            autoComplete="new-password"
        />
    )
}
