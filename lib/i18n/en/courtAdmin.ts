export const courtAdmin = {};
