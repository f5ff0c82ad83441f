import { ProgressBar as PaperProgressBar } from 'react-native-paper'
import { styled, useTheme } from 'styled-components/native'

import type { Tone } from '../theme/tones'

const BAR_HEIGHT = 6

interface ProgressBarProps {
    /** From 0 to 1; values outside that range are clamped. */
    readonly progress: number
    readonly label: string
    readonly tone?: Tone
}

export function ProgressBar({
    progress,
    label,
    tone = 'primary',
}: ProgressBarProps) {
    const { colors } = useTheme()

    return (
        <Track>
            <PaperProgressBar
                aria-label={label}
                animatedValue={Math.min(Math.max(progress, 0), 1)}
                color={colors[tone]}
                style={{
                    height: BAR_HEIGHT,
                    backgroundColor: colors.outlineVariant,
                }}
            />
        </Track>
    )
}

const Track = styled.View`
    height: ${BAR_HEIGHT}px;
    overflow: hidden;
    border-radius: ${BAR_HEIGHT / 2}px;
`
