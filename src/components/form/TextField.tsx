import { useState } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TextInput, type TextInputProps } from 'react-native-paper'

import { FieldFrame } from './FieldFrame'
import type { FieldProps } from './useField'

const MULTILINE_MIN_HEIGHT = 104

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
    Omit<TextInputProps, 'label' | 'value' | 'onChangeText'>

export function TextField<Values extends FieldValues>({
    control,
    name,
    label,
    helperText,
    ...inputProps
}: TextFieldProps<Values>) {
    const {
        field: { ref: registerInput, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name })

    return (
        <FieldFrame helperText={helperText} errorMessage={error?.message}>
            <TextInput
                mode="outlined"
                label={label}
                aria-label={label}
                value={value}
                error={error !== undefined}
                contentStyle={
                    inputProps.multiline
                        ? { minHeight: MULTILINE_MIN_HEIGHT }
                        : undefined
                }
                onChangeText={onChange}
                onBlur={onBlur}
                {...inputProps}
                ref={registerInput}
            />
        </FieldFrame>
    )
}

export function PasswordField<Values extends FieldValues>(
    props: TextFieldProps<Values>,
) {
    const { t } = useTranslation()
    const [isVisible, setIsVisible] = useState(false)

    return (
        <TextField
            secureTextEntry={!isVisible}
            autoCapitalize="none"
            autoCorrect={false}
            right={
                <TextInput.Icon
                    icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
                    accessibilityLabel={t(
                        isVisible
                            ? 'common.form.hidePassword'
                            : 'common.form.showPassword',
                    )}
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
            {...props}
        />
    )
}
