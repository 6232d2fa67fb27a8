import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { preferredLanguages } from '@/lib/device/languages';
import type { AccentName, Scheme } from '@/lib/theme/colors';
import { languageAmong } from '@/types/constants';
import type { Language } from '@/types/people';

interface Preferences {
  language: Language;
  accent: AccentName;
  theme: Scheme | 'system';
}

/** Choices that belong to this phone and outlast a sign-out. Change them with `usePreferences.setState`. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({ language: languageAmong(preferredLanguages()), accent: 'sand', theme: 'dark' }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);
