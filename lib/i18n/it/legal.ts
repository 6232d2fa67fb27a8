import type { legal as english } from '../en/legal';

export const legal: typeof english = {};
