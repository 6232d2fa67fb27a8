// `npm run build` declares smaller copies of the fonts in the page. Expo's own commands do not.
if (document.fonts.size === 0) void import('./loadFonts');

/** A browser redraws text when its font arrives, so no screen waits for one. */
export const useFontsReady = () => true;
