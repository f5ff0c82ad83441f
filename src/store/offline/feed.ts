export const feedOfflineQueries = []
