import type { Translations } from '../en'

export const timesheet: Translations['timesheet'] = {}
