import type { accountErrors as englishErrors } from '@/types/errors/account';

import type { account as english } from '../en/account';

export const account: typeof english = {};

export const accountErrors: typeof englishErrors = {};
