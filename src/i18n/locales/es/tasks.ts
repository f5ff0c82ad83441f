import type { Translations } from '../en'

export const tasks: Translations['tasks'] = {}
