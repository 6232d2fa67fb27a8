import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {};
