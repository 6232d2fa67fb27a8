// It must hear the browser's back button before the router does.
import '@/lib/device/browserPage';

import { registerRootComponent } from 'expo';

import { loadGridScreen, loadLaterScreens } from '@/components/navigation/LaterScreen';
import { isFirstScreen, WebRoot } from '@/components/navigation/WebRoot';
import { keepAppFiles } from '@/lib/device/appFiles';
import { opensOnGrid } from '@/lib/device/pageScripts';
import { afterPaint, whenDrawn } from '@/lib/device/savedScreen';
import { loadCatalogue } from '@/lib/i18n/catalogues';
import { LANGUAGES } from '@/types/constants';

import { saveScreens } from './saveScreens';

export async function renderWeb() {
  if (opensOnGrid()) await loadGridScreen().catch(() => {});
  else if (!isFirstScreen(location.pathname)) void loadLaterScreens();
  registerRootComponent(WebRoot);

  const root = document.getElementById('root');
  if (!root) return;
  await whenDrawn(root).then(afterPaint);
  saveScreens(root);
  await Promise.allSettled([loadLaterScreens(), ...LANGUAGES.map(loadCatalogue)]);
  keepAppFiles();
}
