import type { socialErrors as englishErrors } from '@/types/errors/social';

import type { social as english } from '../en/social';

export const social: typeof english = {};

export const socialErrors: typeof englishErrors = {};
