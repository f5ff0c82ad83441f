import { z } from 'zod'

import { i18n } from '../../i18n/i18n'
import type { StoredPhoto } from '../../services/photos'

export const photosSchema = z
    .object({
        items: z.array(z.custom<StoredPhoto>()),
        /** True from the launch of the picker until its photos are in `items`. */
        isAdding: z.boolean(),
    })
    .refine(({ isAdding }) => !isAdding, {
        error: () => i18n.t('common.photos.stillAdding'),
    })

export type PhotosValue = z.infer<typeof photosSchema>

export const NO_PHOTOS: PhotosValue = { items: [], isAdding: false }
