import { isDrawn, type SavedScreen, savedScreenKey, storedSession } from '@/lib/device/savedScreen';

// The built page's first script. It covers the page until the app has drawn, and starts the app after the first paint.

/** An app that is waiting for the network says more than the cover does. */
const PATIENCE_MS = 1500;
const HIDDEN_TAB_MS = 200;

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

function liftWhenDrawn(cover: HTMLElement, root: HTMLElement) {
  function lift() {
    watcher.disconnect();
    cover.remove();
  }
  const watcher = new MutationObserver(() => (isDrawn(root) ? lift() : setTimeout(lift, PATIENCE_MS)));
  watcher.observe(root, { childList: true, subtree: true });
}

function startApp() {
  for (const link of document.querySelectorAll<HTMLLinkElement>('link[as=script]')) {
    document.body.append(Object.assign(document.createElement('script'), { src: link.href, async: false }));
  }
}

void new Promise((painted) => {
  requestAnimationFrame(() => setTimeout(painted));
  setTimeout(painted, HIDDEN_TAB_MS);
}).then(startApp);

const [cover, root] = [document.getElementById('cover'), document.getElementById('root')];
if (cover && root) {
  liftWhenDrawn(cover, root);
  showSavedScreen(cover);
}
