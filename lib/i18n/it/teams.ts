import type { teams as english } from '../en/teams';

export const teams: typeof english = {};
