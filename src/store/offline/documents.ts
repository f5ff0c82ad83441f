export const documentOfflineQueries = []
