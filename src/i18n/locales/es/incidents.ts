import type { Translations } from '../en'

export const incidents: Translations['incidents'] = {}
