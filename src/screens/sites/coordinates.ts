import type { Coordinates } from '../../device/types'

// A Google Maps link holds the pin after !3d, and the centre of the view after @.
const LINK_PATTERNS = [
    /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
    /[@=:](-?[\d.]+)(?:,|%2C)(-?[\d.]+)/,
]
// O is west in Spanish.
const HEMISPHERE_PAIR_PATTERN = /^(\d[^A-Z]*[NS])[\s,;]*(\d[^A-Z]*[EWO])$/
const NUMBER_PATTERN = /\d+(\.\d+)?/g
const DECIMAL_DEGREES_PATTERN = /^[+-]?\d+(\.\d+)?°?$/

function splitPair(text: string): string[] {
    for (const pattern of [...LINK_PATTERNS, HEMISPHERE_PAIR_PATTERN]) {
        const match = pattern.exec(text)
        if (match) {
            return match.slice(1)
        }
    }
    // Without a decimal point, a comma between two digits is a decimal comma.
    return text.split(text.includes('.') ? /[\s,;]+/ : /,?[\s;]+/)
}

/** Returns the signed degrees of "-0.12", "0.12° W" or "0°07'12"W", or else NaN. */
function parseDegrees(text: string): number {
    if (!/[NSEWO]$/.test(text)) {
        return DECIMAL_DEGREES_PATTERN.test(text) ? parseFloat(text) : NaN
    }
    // A minus sign together with a hemisphere is ambiguous.
    if (text.startsWith('-')) {
        return NaN
    }
    const [degrees = NaN, minutes = 0, seconds = 0] =
        text.match(NUMBER_PATTERN)?.map(Number) ?? []
    const sign = /[SWO]$/.test(text) ? -1 : 1
    return minutes < 60 && seconds <= 60
        ? sign * (degrees + minutes / 60 + seconds / 3600)
        : NaN
}

/** Reads a latitude and longitude as map apps copy them, or from a map link. */
export function parseCoordinates(text: string): Coordinates | null {
    const parts = splitPair(
        text.replaceAll('−', '-').replace(/[()]/g, '').trim(),
    )
    const [lat = NaN, lng = NaN] = parts.map((part) =>
        parseDegrees(part.replaceAll(',', '.')),
    )
    const isValid =
        parts.length === 2 && Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    return isValid ? { lat, lng } : null
}

/** Rounds to about 10 cm and omits trailing zeros, so that typed coordinates read back unchanged. */
export function toCoordinatesText({ lat, lng }: Coordinates): string {
    return [lat, lng].map((degrees) => Number(degrees.toFixed(6))).join(', ')
}
