const still = () => {};

export const haptics = { select: still, success: still, warning: still };
