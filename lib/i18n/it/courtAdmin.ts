import type { bookingErrors as englishErrors } from '@/types/errors/booking';

import type { courtAdmin as english } from '../en/courtAdmin';

export const courtAdmin: typeof english = {};

export const bookingErrors: typeof englishErrors = {};
