import { existsSync } from 'node:fs';
import path from 'node:path';

/** CHROMIUM_PATH, or Chromium on PATH. With neither, Playwright uses the browser that it installed itself. */
export function findChromium() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const candidates = names.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file));
}
