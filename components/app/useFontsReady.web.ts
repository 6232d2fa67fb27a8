// A built page declares smaller copies of the fonts itself: see scripts/build/fonts.mjs.
if (__DEV__) {
  void Promise.all([import('expo-font'), import('./fontFiles')]).then(([{ loadAsync }, { fontFiles }]) =>
    loadAsync(fontFiles),
  );
}

/** A browser redraws text when its font arrives, so no screen waits for one. */
export const useFontsReady = () => true;
