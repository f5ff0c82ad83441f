export const feedQueueKinds = {}
