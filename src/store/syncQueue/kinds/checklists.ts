export const checklistQueueKinds = {}
