import type { matchErrors as englishErrors } from '@/types/errors/matches';

import type { matches as english } from '../en/matches';

export const matches: typeof english = {};

export const matchErrors: typeof englishErrors = {};
