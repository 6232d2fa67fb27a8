import type { mediaErrors as englishErrors } from '@/types/errors/media';

import type { device as english } from '../en/device';

export const device: typeof english = {};

export const mediaErrors: typeof englishErrors = {};
