import type { Translations } from '../en'

export const timeEntries: Translations['timeEntries'] = {}
