import type { Translations } from '../en'

export const tracking: Translations['tracking'] = {}
