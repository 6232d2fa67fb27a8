import { clientsClaim } from 'workbox-core';
import { PrecacheFallbackPlugin, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

import { openAlert, showAlert } from './alerts';
import type { WorkerScope } from './scope';

declare const self: WorkerScope;

/** The page without the scripts that it carries for a first visit. */
const PAGE = '/return.html';
/** The API, and files that are opened by their own address. */
const NOT_SCREENS = [/^\/(api|health|\.well-known|_expo|assets)\b/, /^\/[\w-]+\.\w+(\?|$)/];
const PAGE_WAIT_SECONDS = 4;
/** Where the worker of release 0.1.0 kept its files. */
const FORMER_CACHE = 'app-files';

// The app's own files, so that it starts without its server. Nothing under /api is ever kept.
precacheAndRoute(self.__WB_MANIFEST, { directoryIndex: '', cleanURLs: false });

// The page comes from the server whenever that answers, so a new release is never held back.
const freshPage = new NetworkOnly({
  networkTimeoutSeconds: PAGE_WAIT_SECONDS,
  plugins: [
    {
      requestWillFetch: async () => new Request(PAGE, { redirect: 'manual' }),
      fetchDidSucceed: async ({ response }) =>
        response.status < 500 ? response : Promise.reject(new Error(response.statusText)),
    },
    new PrecacheFallbackPlugin({ fallbackURL: PAGE }),
  ],
});
registerRoute(new NavigationRoute(freshPage, { denylist: NOT_SCREENS }));

clientsClaim();
self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(caches.delete(FORMER_CACHE)));
self.addEventListener('push', (event) => event.waitUntil(showAlert(event.data.json())));
self.addEventListener('notificationclick', (event) => event.waitUntil(openAlert(event.notification)));
