import { downloadScriptsOf, opensOnGrid, runScriptsOf } from '@/lib/device/pageScripts';
import {
  afterPaint,
  type SavedScreen,
  savedScreenKey,
  storedSession,
  whenDrawn,
} from '@/lib/device/savedScreen';

import { showStartFailure } from './failure';
import { likelyLanguage } from './likelyLanguage';

// The built page's first script. It covers the page until the app has drawn, and starts the app.

function showSavedScreen(cover: HTMLElement) {
  const stored = localStorage.getItem(savedScreenKey(location.pathname + location.search));
  const saved: SavedScreen | null = stored && JSON.parse(stored);
  if (saved?.session !== storedSession() || saved.until < Date.now() || saved.width !== innerWidth)
    return false;
  // Closed, so that its styles and ids cannot meet the app's.
  const picture = cover.attachShadow({ mode: 'closed' });
  picture.innerHTML = saved.html;
  const style = document.createElement('style');
  style.textContent = `${saved.css} [data-testid=updating] { opacity: 1 !important } * { animation: none !important }`;
  picture.prepend(style);
  for (const scrolled of picture.querySelectorAll<HTMLElement>('[data-scrolled]')) {
    scrolled.scrollTop = Number(scrolled.dataset.scrolled);
  }
  return true;
}

const [cover, root] = [document.getElementById('cover'), document.getElementById('root')];
if (cover && root) void whenDrawn(root).then(() => cover.remove());
const showsSavedScreen = cover && showSavedScreen(cover);

downloadScriptsOf(likelyLanguage());
if (opensOnGrid()) downloadScriptsOf('grid');
// A saved screen is painted first.
Promise.resolve(showsSavedScreen && afterPaint())
  .then(() => runScriptsOf('data'))
  .catch(showStartFailure);
