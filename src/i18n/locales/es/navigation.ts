import type { Translations } from '../en'

export const navigation: Translations['navigation'] = {}
