import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Scheme } from '@/lib/theme/colors';

export interface SystemTheme {
  scheme: Scheme;
  followsSystem: boolean;
  ground: string;
}

/** Matches what the platform draws around the app to the theme: pickers, share sheets and the ground. */
export function applySystemTheme({ scheme, followsSystem, ground }: SystemTheme) {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : scheme);
  void setBackgroundColorAsync(ground);
}
