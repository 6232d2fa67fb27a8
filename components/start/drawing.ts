import { hasSteps, runScriptsOf } from '@/lib/device/pageScripts';
import { loadCatalogue } from '@/lib/i18n/catalogues';
import { usePreferences } from '@/store/usePreferences';

import { showStartFailure } from './failure';

async function loadLanguage() {
  await usePreferences.persist.rehydrate();
  await loadCatalogue(usePreferences.getState().language);
}

/** They arrive before the first screen is laid out, which is then done only once. */
const loadLatinFonts = () =>
  document.fonts.forEach((font) => font.unicodeRange.startsWith('U+0-') && void font.load().catch(() => {}));

const render = async () => (await import('./renderWeb')).renderWeb();

function draw() {
  // Once the first reads have been sent.
  setTimeout(loadLatinFonts);
  void Promise.all([loadLanguage(), runScriptsOf('drawing')]).then(render, showStartFailure);
}

// Under Expo's own commands, the page runs the shared script after this one, and the imports fetch the rest.
if (hasSteps()) draw();
else document.addEventListener('DOMContentLoaded', draw);
