import type { Translations } from '../en'

export const licences: Translations['licences'] = {}
