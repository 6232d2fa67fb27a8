import type { eventErrors as englishErrors } from '@/types/errors/events';

import type { events as english } from '../en/events';

export const events: typeof english = {};

export const eventErrors: typeof englishErrors = {};
