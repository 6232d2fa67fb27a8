import type { Language } from '@/types/people';

import { en } from './en';
import { es } from './es';
import { it } from './it';

export const catalogues: Partial<Record<Language, typeof en>> = { en, es, it };

/** Only a browser has anything to fetch. */
export async function loadCatalogue(_language: Language) {}
