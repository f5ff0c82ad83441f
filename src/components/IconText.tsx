import { styled } from 'styled-components/native'

import type { Tone } from '../theme/tones'
import { Icon } from './Icon'
import { Row } from './layout'
import { SecondaryText } from './typography'

interface IconTextProps {
    readonly icon: string
    readonly text: string
    readonly tone?: Tone
}

export function IconText({ icon, text, tone }: IconTextProps) {
    return (
        <Container $gap="xs">
            <Icon source={icon} size={16} tone={tone} />
            <Label variant="bodyMedium" $tone={tone}>
                {text}
            </Label>
        </Container>
    )
}

const Container = styled(Row)`
    flex-shrink: 1;
`

const Label = styled(SecondaryText)`
    flex-shrink: 1;
`
