export const licences = {}
