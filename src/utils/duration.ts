/** Formats whole minutes as hours and minutes: 485 is "8:05". */
export function formatDuration(minutes: number): string {
    const hours = Math.floor(minutes / 60)
    return `${hours}:${String(minutes % 60).padStart(2, '0')}`
}
