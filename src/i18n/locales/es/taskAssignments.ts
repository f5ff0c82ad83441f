import type { Translations } from '../en'

export const taskAssignments: Translations['taskAssignments'] = {}
