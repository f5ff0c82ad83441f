import type { Translations } from '../en'

export const employees: Translations['employees'] = {}
