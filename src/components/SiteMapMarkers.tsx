import { Text } from 'react-native-paper'
import { styled } from 'styled-components/native'

import { getToneColors, type Tone } from '../theme/tones'

interface PinMarkerProps {
    readonly label: string
    readonly tone: Tone
}

export function PinMarker({ label, tone }: PinMarkerProps) {
    return (
        <Pin $tone={tone}>
            <PinLabel
                $tone={tone}
                variant="labelSmall"
                allowFontScaling={false}
            >
                {label}
            </PinLabel>
        </Pin>
    )
}

export const SampleMarker = styled.View<{ $tone: Tone }>`
    width: 9px;
    height: 9px;
    border-radius: 5px;
    background-color: ${({ theme, $tone }) => theme.colors[$tone]};
`

const Pin = styled.View<{ $tone: Tone }>`
    min-width: 30px;
    height: 30px;
    padding: 0 3px;
    align-items: center;
    justify-content: center;
    border-radius: 15px;
    border: 2px solid white;
    background-color: ${({ theme, $tone }) => theme.colors[$tone]};
`

const PinLabel = styled(Text)<{ $tone: Tone }>`
    letter-spacing: 0px;
    color: ${({ theme, $tone }) => getToneColors(theme, $tone).onColor};
`
