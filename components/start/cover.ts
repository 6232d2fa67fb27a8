import { type SavedScreen, savedScreenKey, storedSession, whenDrawn } from '@/lib/device/savedScreen';

import { showStartFailure } from './failure';
import { downloadScriptsOf, opensOnGrid, runScriptsOf } from './pageScripts';

// The built page's first script. It covers the page until the app has drawn, and starts the app.

function showSavedScreen(cover: HTMLElement) {
  const stored = localStorage.getItem(savedScreenKey(location.pathname + location.search));
  const saved: SavedScreen | null = stored && JSON.parse(stored);
  if (saved?.session !== storedSession() || saved.until < Date.now() || saved.width !== innerWidth) return;
  // Closed, so that its styles and ids cannot meet the app's.
  const picture = cover.attachShadow({ mode: 'closed' });
  picture.innerHTML = saved.html;
  const style = document.createElement('style');
  style.textContent = `${saved.css} [data-testid=updating] { opacity: 1 !important } * { animation: none !important }`;
  picture.prepend(style);
  for (const scrolled of picture.querySelectorAll<HTMLElement>('[data-scrolled]')) {
    scrolled.scrollTop = Number(scrolled.dataset.scrolled);
  }
}

const [cover, root] = [document.getElementById('cover'), document.getElementById('root')];
if (cover && root) {
  void whenDrawn(root).then(() => cover.remove());
  showSavedScreen(cover);
}

if (opensOnGrid()) downloadScriptsOf('grid');
runScriptsOf('data').catch(() => showStartFailure(navigator.language));
