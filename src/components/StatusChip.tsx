import { Text } from 'react-native-paper'
import { styled, useTheme } from 'styled-components/native'

import { getToneColors, type Tone } from '../theme/tones'
import { Icon } from './Icon'
import { Row } from './layout'

/** How a status looks, apart from its translated label. */
export interface StatusAppearance {
    readonly tone: Tone
    readonly icon: string
}

interface StatusChipProps extends StatusAppearance {
    readonly label: string
}

export function StatusChip({ tone, icon, label }: StatusChipProps) {
    const { container, onContainer } = getToneColors(useTheme(), tone)

    return (
        <Container style={{ backgroundColor: container }}>
            <Icon source={icon} size={16} color={onContainer} />
            <Label variant="labelMedium" style={{ color: onContainer }}>
                {label}
            </Label>
        </Container>
    )
}

const Container = styled(Row)`
    flex-shrink: 1;
    gap: 6px;
    padding: 6px 10px;
    border-radius: ${({ theme }) => theme.radius.chip}px;
`

const Label = styled(Text)`
    flex-shrink: 1;
`
