import type { LocationSample } from '../../api/generated'
import { calculateDistanceM } from '../../utils/geofence'

/**
 * Keeps every outside sample, and inside samples that are at least half of `radiusM` apart.
 * A shift has about 100 samples, and each map marker is a native view.
 */
export function selectMapSamples(
    samples: readonly LocationSample[],
    radiusM: number,
): LocationSample[] {
    const selectedSamples: LocationSample[] = []
    const isApartFromSelected = (sample: LocationSample) =>
        selectedSamples.every(
            (other) => calculateDistanceM(sample, other) >= radiusM / 2,
        )

    for (const sample of samples.filter(
        ({ inside_fence }) => inside_fence !== null,
    )) {
        const isReturnToSite = selectedSamples.at(-1)?.inside_fence === false
        if (
            !sample.inside_fence ||
            isReturnToSite ||
            isApartFromSelected(sample)
        ) {
            selectedSamples.push(sample)
        }
    }
    return selectedSamples
}
