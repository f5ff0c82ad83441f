export const taskAssignments = {}
