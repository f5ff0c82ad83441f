export const timeEntries = {}
