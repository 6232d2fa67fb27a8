import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { writeFonts } from './fonts.mjs';
import { ROOT, run } from './run.mjs';
import { buildServiceWorker } from './serviceWorker.mjs';
import { arrangeScripts } from './startScripts.mjs';

const SOURCE_FOLDERS = ['app', 'assets', 'components', 'lib', 'public', 'scripts/build', 'store', 'types'];
const SOURCE_FILE = /^(package-lock\.json|index\.ts|(app|babel|metro)\.config\.\w+)$/;
const COMPRESSIBLE = /\.(html|js|css|json|svg|ico)$/;
const OUTPUT = path.join(ROOT, 'dist/web');
const STAMP = '.sources';

async function filesIn(folder) {
  if (!existsSync(folder)) return [];
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
}

async function sourceFiles() {
  const inFolders = await Promise.all(SOURCE_FOLDERS.map((folder) => filesIn(path.join(ROOT, folder))));
  const inRoot = (await readdir(ROOT))
    .filter((name) => SOURCE_FILE.test(name))
    .map((name) => path.join(ROOT, name));
  return [...inRoot, ...inFolders.flat()].sort();
}

async function hashOf(files) {
  const hash = createHash('sha256');
  for (const file of files) hash.update(path.relative(ROOT, file)).update(await readFile(file));
  return hash.digest('hex');
}

async function writePages(webRoot, code, hash) {
  const fonts = await writeFonts(webRoot, code);
  const page = (await readFile(path.join(webRoot, 'index.html'), 'utf8'))
    .replace('/* %FONT_FACES% */', fonts)
    .replace('</head>', `<meta name="build" content="${hash}"></head>`);
  const { linked, carried } = await arrangeScripts(webRoot);
  const starting = (markup) => page.replace(/<script .*<\/script>/s, () => markup);
  // The server sends the first for any screen. The service worker, which has the scripts, asks for the second.
  await writeFile(path.join(webRoot, 'index.html'), starting(carried));
  await writeFile(path.join(webRoot, 'return.html'), starting(linked));
}

async function precompress(file) {
  const content = await readFile(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 11 };
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(content, { level: 9 }));
}

/** Exports the web app to dist/web, unless what is there was built from the same sources. */
export async function buildWeb() {
  const sources = await sourceFiles();
  const hash = await hashOf(sources);
  const stamp = path.join(OUTPUT, STAMP);
  if (existsSync(stamp) && (await readFile(stamp, 'utf8')) === hash) return;

  console.error('Building the web app. The first time takes a minute or two…');
  // A running server keeps the old build until the new one is whole.
  const draftName = `dist/web-${process.pid}`;
  const draft = path.join(ROOT, draftName);
  run(`node node_modules/expo/bin/cli export --platform web --output-dir ${draftName}`, {
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
  const code = sources.filter((file) => /\.tsx?$/.test(file));
  await writePages(draft, code, hash);
  await buildServiceWorker(draft);
  await Promise.all((await filesIn(draft)).filter((file) => COMPRESSIBLE.test(file)).map(precompress));
  await writeFile(path.join(draft, STAMP), hash);
  await rm(OUTPUT, { recursive: true, force: true });
  await rename(draft, OUTPUT);
}
