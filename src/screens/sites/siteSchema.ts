import { z } from 'zod'

import type { SiteRequest } from '../../api/generated'
import { i18n } from '../../i18n/i18n'
import { parseCoordinates } from './coordinates'

export const MIN_RADIUS_M = 25
export const MAX_RADIUS_M = 2000

export const siteSchema = z.object({
    name: z.string().trim().min(1).max(200),
    coordinates: z.string().refine((text) => parseCoordinates(text) !== null, {
        error: () => i18n.t('sites.invalidCoordinates'),
    }),
    radius_m: z.number().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
    manager_ids: z.array(z.string()),
    form_id: z.string().nullable(),
})

export type SiteValues = z.infer<typeof siteSchema>

export function buildSiteRequest({
    coordinates,
    ...values
}: SiteValues): SiteRequest {
    const centre = parseCoordinates(coordinates)
    if (centre === null) {
        throw new Error(
            `coordinates must be validated first, got "${coordinates}"`,
        )
    }
    return { ...values, ...centre }
}
