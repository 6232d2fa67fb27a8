export const matchErrors = {};
