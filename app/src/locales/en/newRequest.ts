export const newRequest = {}
