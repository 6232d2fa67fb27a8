import type { commonErrors as englishErrors } from '@/types/errors/common';

import type { common as english } from '../en/common';

export const common: typeof english = {};

export const commonErrors: typeof englishErrors = {};
