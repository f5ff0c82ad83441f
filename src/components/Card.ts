import { styled } from 'styled-components/native'

/** A card for ListRow children, which bring their own padding. */
export const ListCard = styled.View`
    overflow: hidden;
    padding: ${({ theme }) => theme.spacing.xs}px 0px;
    border-radius: ${({ theme }) => theme.radius.card}px;
    background-color: ${({ theme }) => theme.colors.card};
`

export const Card = styled(ListCard)`
    gap: ${({ theme }) => theme.spacing.sm}px;
    padding: ${({ theme }) => theme.spacing.lg}px;
`
