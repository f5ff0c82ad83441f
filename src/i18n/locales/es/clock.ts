import type { Translations } from '../en'

export const clock: Translations['clock'] = {}
