import { getRandomBytes } from 'expo-crypto'

const INITIAL_DELAY_MS = 2_000

/**
 * Doubles with each earlier failure, up to `maxDelayMs`. The result is 50–100% of
 * that delay, so that phones which failed together do not retry together.
 */
export function calculateBackoffMs(
    failureCount: number,
    maxDelayMs: number,
): number {
    const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, maxDelayMs)
    const [randomByte = 0] = getRandomBytes(1)
    return (delayMs * (1 + randomByte / 255)) / 2
}
