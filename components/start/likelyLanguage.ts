import { preferredLanguages } from '@/lib/device/languages.web';
import { languageAmong } from '@/types/constants';

/** The language that the app will start in, for code that runs before its preferences do. */
export function likelyLanguage() {
  const chosen: string | undefined = JSON.parse(localStorage.getItem('preferences') ?? '{}').state?.language;
  return languageAmong([chosen, ...preferredLanguages()]);
}
