import { existsSync } from 'node:fs';
import path from 'node:path';

function onPath(...names: string[]) {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap((name) => folders.map((folder) => path.join(folder, name)))
    .find((file) => existsSync(file));
}

/** CHROMIUM_PATH, or Chromium on PATH. With neither, Playwright uses the browser that it installed itself. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ?? onPath('chromium', 'chromium-browser', 'google-chrome');

/** The same engine without the browser around it, which is much lighter but shows no notifications. */
export const findHeadlessShell = () => onPath('chromium-headless-shell') ?? findChromium();
