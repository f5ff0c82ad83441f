export const incidentQueueKinds = {}
