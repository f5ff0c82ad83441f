import type { Translations } from '../en'

export const schedule: Translations['schedule'] = {}
