// Lets the web app start without its server. It keeps the app's own files only, never anything under /api.
// The build fills in this list, so each release has a worker of its own.
const FILES = '%APP_FILES%'.split(' ');
const CACHE = 'app-files';
const PAGE = '/';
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

/** All or nothing: after a failure, the earlier release stays whole and the next visit tries again. */
async function saveRelease() {
  const cache = await caches.open(CACHE);
  await cache.addAll([PAGE, ...FILES]);
  await self.skipWaiting();
}

async function dropEarlierReleases() {
  const cache = await caches.open(CACHE);
  for (const { url } of await cache.keys()) {
    if (![PAGE, ...FILES].includes(new URL(url).pathname)) await cache.delete(url);
  }
}

self.addEventListener('install', (event) => event.waitUntil(saveRelease()));
self.addEventListener('activate', (event) => event.waitUntil(dropEarlierReleases()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.method !== 'GET' || pathname.startsWith('/api/')) return;
  if (FILES.includes(pathname)) event.respondWith(saved(request).then((file) => file ?? fetch(request)));
  else if (request.mode === 'navigate') event.respondWith(pageFor(request));
});
