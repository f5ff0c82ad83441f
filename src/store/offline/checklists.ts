export const checklistOfflineQueries = []
