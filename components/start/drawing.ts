import { loadCatalogue } from '@/lib/i18n/catalogues';
import { usePreferences } from '@/store/usePreferences';

import { runScriptsOf } from './pageScripts';

const texts = Promise.resolve(usePreferences.persist.rehydrate()).then(() =>
  loadCatalogue(usePreferences.getState().language),
);

async function render() {
  const [{ renderWeb }] = await Promise.all([import('./renderWeb'), texts]);
  await renderWeb();
}

// Under Expo's own commands, the import fetches what the page does not name.
const drawingScript = runScriptsOf('drawing');
if (drawingScript) drawingScript.addEventListener('load', render);
else document.addEventListener('DOMContentLoaded', render);
