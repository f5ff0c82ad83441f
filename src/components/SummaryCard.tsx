import { styled } from 'styled-components/native'

import type { Tone } from '../theme/tones'
import { Card } from './Card'
import { NumericText, SecondaryText } from './typography'

interface SummaryFigure {
    readonly label: string
    readonly value: string | number
    readonly tone?: Tone
}

interface SummaryCardProps {
    readonly figures: readonly SummaryFigure[]
}

export function SummaryCard({ figures }: SummaryCardProps) {
    return (
        <Container>
            {figures.map(({ label, value, tone }) => (
                <Figure
                    key={label}
                    accessible
                    role="group"
                    aria-label={`${label} ${value}`}
                >
                    <SecondaryText variant="labelMedium">{label}</SecondaryText>
                    <NumericText variant="headlineSmall" $tone={tone}>
                        {value}
                    </NumericText>
                </Figure>
            ))}
        </Container>
    )
}

const Container = styled(Card)`
    flex-direction: row;
    flex-wrap: wrap;
    padding: ${({ theme }) => theme.spacing.md}px
        ${({ theme }) => theme.spacing.sm}px;
`

const Figure = styled.View`
    flex-grow: 1;
    align-items: center;
    min-width: 22%;
`
