/** Joins the parts of a row's description, omitting empty ones. */
export function joinDetails(
    ...parts: readonly (string | false | null | undefined)[]
): string {
    return parts.filter(Boolean).join(' · ')
}
