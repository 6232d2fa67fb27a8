import type { deletion as english } from '../en/deletion';

export const deletion: typeof english = {};
