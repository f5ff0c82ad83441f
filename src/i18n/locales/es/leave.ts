import type { Translations } from '../en'

export const leave: Translations['leave'] = {}
