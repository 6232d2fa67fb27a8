import type { Language } from '@/types/people';

import type { en } from './en';

export const catalogues: Partial<Record<Language, typeof en>> = {};

const loaders = {
  en: async () => (await import('./en')).en,
  es: async () => (await import('./es')).es,
  it: async () => (await import('./it')).it,
};

/**
 * Each language is a script of its own, so that the first screen waits for one and not for all.
 * It may run before the scripts that draw, so it imports only what the data script holds.
 */
export async function loadCatalogue(language: Language) {
  catalogues[language] ??= await loaders[language]();
}
