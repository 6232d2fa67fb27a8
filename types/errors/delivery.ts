export const deliveryErrors = {};
