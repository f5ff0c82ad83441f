import styled from 'styled-components/native'

/** The buttons below the rows of a ListCard. */
export const CardButtons = styled.View(({ theme: { spacing } }) => ({
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
    paddingLeft: spacing.lg,
}))
