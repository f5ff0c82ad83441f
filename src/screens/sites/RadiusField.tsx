import Slider from '@react-native-community/slider'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'styled-components/native'

import { FieldFrame } from '../../components/form/FieldFrame'
import {
    useField,
    type Field,
    type FieldProps,
} from '../../components/form/useField'
import { IconButton } from '../../components/IconButton'
import { Row } from '../../components/layout'
import { MIN_TOUCH_SIZE } from '../../theme/theme'
import { MAX_RADIUS_M, MIN_RADIUS_M, type SiteValues } from './siteSchema'

const RADIUS_STEP_M = 25

export function RadiusField(props: FieldProps<SiteValues>) {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { value, errorMessage, onChange }: Field<number> = useField(props)

    return (
        <FieldFrame
            label={`${props.label}: ${value} m`}
            helperText={props.helperText}
            errorMessage={errorMessage}
        >
            <Row $gap="xs">
                <IconButton
                    icon="minus"
                    label={t('sites.decreaseRadius')}
                    onPress={() =>
                        onChange(Math.max(value - RADIUS_STEP_M, MIN_RADIUS_M))
                    }
                />
                <Slider
                    aria-label={props.label}
                    value={value}
                    minimumValue={MIN_RADIUS_M}
                    maximumValue={MAX_RADIUS_M}
                    step={RADIUS_STEP_M}
                    minimumTrackTintColor={colors.primary}
                    maximumTrackTintColor={colors.outline}
                    thumbTintColor={colors.primary}
                    style={{ flex: 1, height: MIN_TOUCH_SIZE }}
                    onValueChange={onChange}
                />
                <IconButton
                    icon="plus"
                    label={t('sites.increaseRadius')}
                    onPress={() =>
                        onChange(Math.min(value + RADIUS_STEP_M, MAX_RADIUS_M))
                    }
                />
            </Row>
        </FieldFrame>
    )
}
