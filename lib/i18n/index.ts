import { usePreferences } from '@/store/usePreferences';

import { translators } from './translator';

export type { Translate, Translator } from './translator';

/** Texts in the member's language: `t` for a key, `explain` for a problem and `nameOf` for a person. */
export const useText = () => translators[usePreferences((preferences) => preferences.language)];

/** The same, outside a component. */
export const currentText = () => translators[usePreferences.getState().language];
