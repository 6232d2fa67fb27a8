import { loadCatalogue } from '@/lib/i18n/catalogues';
import { usePreferences } from '@/store/usePreferences';

import { runScriptsOf } from './pageScripts';

// Not at once, since the preferences use a schema and zod is not yet set up.
const texts = Promise.resolve()
  .then(() => usePreferences.persist.rehydrate())
  .then(() => loadCatalogue(usePreferences.getState().language));

async function render() {
  const [{ renderWeb }] = await Promise.all([import('./renderWeb'), texts]);
  await renderWeb();
}

// Under Expo's own commands, the import fetches what the page does not name.
const drawingScript = runScriptsOf('drawing');
if (drawingScript) drawingScript.addEventListener('load', render);
else document.addEventListener('DOMContentLoaded', render);
