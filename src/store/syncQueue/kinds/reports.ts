export const reportQueueKinds = {}
