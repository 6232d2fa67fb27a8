export const socialErrors = {};
