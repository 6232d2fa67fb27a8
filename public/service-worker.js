// Lets the web app start without its server. It keeps the app's own files only, never anything under /api.
const CACHE = 'app-files';
const PAGE = '/';
const HASHED_FILE = /^\/(_expo|assets)\//;
const PAGE_WAIT_MS = 4000;

const saved = (request) => caches.match(request, { cacheName: CACHE, ignoreVary: true });

/** The server's page whenever it answers, so that a new release is never held back. */
async function pageFor(request) {
  const fresh = fetch(request);
  const fallback = await saved(PAGE);
  if (!fallback) return fresh;
  return Promise.race([
    fresh.then(
      (response) => (response.status < 500 ? response : fallback),
      () => fallback,
    ),
    new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS, fallback)),
  ]);
}

/** Saves the page with the files that it loaded, and only then drops those of earlier releases. */
async function keep(addresses) {
  const files = new Set(addresses.filter((address) => HASHED_FILE.test(new URL(address).pathname)));
  const page = await fetch(PAGE);
  const html = await page.clone().text();
  // A page from a newer release than the running one would name scripts that are not being saved.
  const scripts = [...html.matchAll(/<script src="([^"]+)"/g)].map(
    ([, path]) => new URL(path, page.url).href,
  );
  if (scripts.length === 0 || !scripts.every((script) => files.has(script))) return;

  const cache = await caches.open(CACHE);
  await cache.addAll([...files]);
  await cache.put(PAGE, page);
  for (const { url } of await cache.keys()) {
    if (url.endsWith('.js') && !files.has(url)) await cache.delete(url);
  }
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(keep(event.data)));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.method !== 'GET' || pathname.startsWith('/api/')) return;
  if (HASHED_FILE.test(pathname)) event.respondWith(saved(request).then((file) => file ?? fetch(request)));
  else if (request.mode === 'navigate') event.respondWith(pageFor(request));
});
