import { styled } from 'styled-components/native'

import type { Spacing } from '../theme/theme'

interface GapProps {
    readonly $gap?: Spacing
}

export const Column = styled.View<GapProps>`
    gap: ${({ theme, $gap = 'md' }) => theme.spacing[$gap]}px;
`

export const Row = styled.View<GapProps>`
    flex-direction: row;
    align-items: center;
    gap: ${({ theme, $gap = 'sm' }) => theme.spacing[$gap]}px;
`

export const WrappingRow = styled(Row)`
    flex-wrap: wrap;
`

/** Two items at opposite ends, which stack when they do not fit. */
export const SpreadRow = styled(WrappingRow)`
    justify-content: space-between;
`

export const Fill = styled.View`
    flex: 1;
`

export const Page = styled(Fill)`
    background-color: ${({ theme }) => theme.colors.background};
`

/** Controls that stay fixed between a screen's header and its scrolling content. */
export const Toolbar = styled(Column)`
    gap: ${({ theme }) => theme.spacing.sm}px;
    padding: 0px ${({ theme }) => theme.spacing.lg}px
        ${({ theme }) => theme.spacing.sm}px;
`
