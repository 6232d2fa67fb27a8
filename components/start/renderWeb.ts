// It must hear the browser's back button before the router does.
import '@/lib/device/browserPage';

import { registerRootComponent } from 'expo';

import { loadLaterScreens } from '@/components/navigation/LaterScreen';
import { WebRoot } from '@/components/navigation/WebRoot';

import { saveScreens } from './saveScreens';

export function renderWeb() {
  // The Latin fonts arrive while the router starts, so text is laid out only once.
  document.fonts.forEach((font) => font.unicodeRange.startsWith('U+0-') && void font.load().catch(() => {}));
  registerRootComponent(WebRoot);
  void loadLaterScreens();
  const root = document.getElementById('root');
  if (root) saveScreens(root);
}
