import type { Translations } from '../en'

export const company: Translations['company'] = {}
