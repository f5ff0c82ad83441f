import type { Translations } from '../en'

export const sites: Translations['sites'] = {}
