import { getLocales } from 'expo-localization';

/** The languages that the member prefers, best first, as two-letter codes. */
export const preferredLanguages = () => getLocales().map(({ languageCode }) => languageCode);
