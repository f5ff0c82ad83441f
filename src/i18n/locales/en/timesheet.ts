export const timesheet = {}
