import { Text } from 'react-native-paper'
import { styled } from 'styled-components/native'

import type { Tone } from '../theme/tones'

interface ToneProps {
    readonly $tone?: Tone
}

/** Supporting text, in the colour of `$tone` when it reports a status. */
export const SecondaryText = styled(Text)<ToneProps>`
    color: ${({ theme, $tone }) => theme.colors[$tone ?? 'onSurfaceVariant']};
`

/** Times, durations and counts, in tabular figures. */
export const NumericText = styled(Text)<ToneProps>`
    color: ${({ theme, $tone }) => theme.colors[$tone ?? 'onSurface']};
    font-variant: tabular-nums;
`
