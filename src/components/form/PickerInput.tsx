import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { styled } from 'styled-components/native'

import { Icon } from '../Icon'
import { IconButton } from '../IconButton'
import { Row } from '../layout'
import { SecondaryText } from '../typography'
import { FieldFrame } from './FieldFrame'

interface PickerInputProps {
    readonly label: string
    /** The formatted value; empty when nothing is picked. */
    readonly text: string
    readonly icon: string
    readonly helperText?: string
    readonly errorMessage?: string
    readonly onPress: () => void
    readonly onClear?: () => void
}

/** A button that looks like an outlined input, for a value that is picked rather than typed. */
export function PickerInput({
    label,
    text,
    icon,
    helperText,
    errorMessage,
    onPress,
    onClear,
}: PickerInputProps) {
    const { t } = useTranslation()
    const hasValue = text !== ''
    const hasError = errorMessage !== undefined
    const placeholderColor = hasError ? 'error' : 'onSurfaceVariant'
    const isClearable = hasValue && onClear !== undefined

    return (
        <FieldFrame helperText={helperText} errorMessage={errorMessage}>
            <View>
                <Outline $hasError={hasError}>
                    <Touchable
                        role="button"
                        aria-label={hasValue ? `${label}: ${text}` : label}
                        onPress={onPress}
                    >
                        <Content>
                            <Value
                                variant="bodyLarge"
                                numberOfLines={2}
                                $color={
                                    hasValue ? 'onSurface' : placeholderColor
                                }
                            >
                                {hasValue ? text : label}
                            </Value>
                            {!isClearable && <Icon source={icon} />}
                        </Content>
                    </Touchable>
                    {isClearable && (
                        <IconButton
                            icon="close"
                            label={t('common.form.clearField', { label })}
                            onPress={onClear}
                        />
                    )}
                </Outline>
                {hasValue && (
                    <FloatingLabel
                        aria-hidden
                        variant="bodySmall"
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.5}
                        $tone={hasError ? 'error' : undefined}
                    >
                        {label}
                    </FloatingLabel>
                )}
            </View>
        </FieldFrame>
    )
}

const Outline = styled.View<{ readonly $hasError: boolean }>`
    flex-direction: row;
    align-items: center;
    margin-top: 6px;
    overflow: hidden;
    border-width: ${({ $hasError }) => ($hasError ? 2 : 1)}px;
    border-color: ${({ theme, $hasError }) => theme.colors[$hasError ? 'error' : 'outline']};
    border-radius: ${({ theme }) => theme.roundness}px;
`

const Touchable = styled(TouchableRipple)`
    flex: 1;
`

const Content = styled(Row)`
    min-height: 48px;
    padding: 8px 12px 8px 15px;
`

const Value = styled(Text)<{
    readonly $color: 'onSurface' | 'onSurfaceVariant' | 'error'
}>`
    flex: 1;
    color: ${({ theme, $color }) => theme.colors[$color]};
`

const FloatingLabel = styled(SecondaryText)`
    position: absolute;
    top: -2px;
    left: 12px;
    max-width: 85%;
    padding: 0px 4px;
    background-color: ${({ theme }) => theme.colors.background};
`
