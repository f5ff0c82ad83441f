import type { Translations } from '../en'

export const feed: Translations['feed'] = {}
