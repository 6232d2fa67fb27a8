import type { club as english } from '../en/club';

export const club: typeof english = {};
