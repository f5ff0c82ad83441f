/** Joins the parts that are present: "Harbour Tower · Framing". */
export function joinDetails(
    ...parts: (string | null | false | undefined)[]
): string {
    return parts.filter(Boolean).join(' · ')
}
