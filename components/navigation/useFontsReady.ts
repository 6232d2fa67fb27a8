import { useFonts } from 'expo-font';

import { fontFiles } from './fontFiles';

/** Whether text can be drawn. Fonts that fail to load leave the system's in their place. */
export function useFontsReady() {
  const [loaded, failure] = useFonts(fontFiles);
  return loaded || failure !== null;
}
