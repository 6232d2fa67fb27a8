import path from 'node:path';

import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

import { ROOT } from './run.mjs';

/** Writes the service worker of a finished web build, with the list of the files that the app needs offline. */
export async function buildServiceWorker(webRoot) {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: webRoot,
    globPatterns: ['return.html', 'app-icon.png', '_expo/**', 'assets/**'],
    // The pictures inside libraries are never shown.
    globIgnores: ['assets/node_modules/**', '**/*.{br,gz,map}'],
    modifyURLPrefix: { '': '/' },
    // These have a hash of their content in their name.
    dontCacheBustURLsMatching: /^\/(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 10_000_000,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['lib/device/serviceWorker/index.ts'],
    outfile: path.join(webRoot, 'service-worker.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { 'self.__WB_MANIFEST': JSON.stringify(manifestEntries), 'process.env.NODE_ENV': '"production"' },
  });
}
