export const eventErrors = {};
