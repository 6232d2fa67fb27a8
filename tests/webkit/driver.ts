import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import net from 'node:net';

import { vi } from 'vitest';

const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';
const PATIENCE = { timeout: 30_000, interval: 150 };

const findMiniBrowser = () =>
  readdirSync('/usr/lib')
    .flatMap((folder) => ['4.1', '4.0'].map((api) => `/usr/lib/${folder}/webkit2gtk-${api}/MiniBrowser`))
    .find((file) => existsSync(file));

async function freePort() {
  const holder = net.createServer().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  const { port } = holder.address() as net.AddressInfo;
  await once(holder.close(), 'close');
  return port;
}

/** WebKit from Debian's `webkit2gtk-driver`, on a virtual screen, driven over W3C WebDriver. */
export async function startWebKit() {
  const binary = findMiniBrowser();
  if (!binary) throw new Error('Install the Debian packages webkit2gtk-driver, xvfb and xauth');
  const port = await freePort();
  // A process group of its own, so that the screen and the browser end with it.
  const driver = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
    env: { ...process.env, LANG: 'en_GB.UTF-8', TZ: 'Europe/Berlin' },
  });
  const stop = () => process.kill(-driver.pid);

  async function send(method: string, path: string, body?: object) {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }

  const capabilities = { alwaysMatch: { 'webkitgtk:browserOptions': { binary, args: ['--automation'] } } };
  const { sessionId } = await vi
    .waitFor(() => send('GET', '/status'), PATIENCE)
    .then(() => send('POST', '/session', { capabilities }))
    .catch((error) => Promise.reject((stop(), error)));
  const command = (path: string, body = {}) => send('POST', `/session/${sessionId}${path}`, body);
  const run = (script: (...values) => unknown, ...args) =>
    command('/execute/sync', { script: `return (${script})(...arguments)`, args });
  await command('/window/rect', { width: 390, height: 900 });

  const text = (): Promise<string> => run(() => document.body.innerText);

  // Unlike Playwright, WebDriver clicks wherever a control was, also while the screen is still changing.
  const isBusy = () =>
    run(() => {
      const signs = '#cover, [role=progressbar], [data-settling], .tap-shield';
      return document.querySelector(signs) !== null || document.getAnimations().length > 0;
    });

  /** Waits for the last control in view whose label or text starts with `name`, and for it to take the action. */
  const withControl = (name: string, action: (path: string) => Promise<unknown>) =>
    vi.waitFor(async () => {
      if (await isBusy()) throw new Error(`Still loading before "${name}":\n${await text()}`);
      const control = await run(
        (start) =>
          [...document.querySelectorAll<HTMLElement>('button, a, input, [role=radio], [role=checkbox]')]
            .filter((one) => one.offsetParent && !one.closest('[aria-hidden=true], [aria-disabled=true]'))
            .findLast((one) =>
              new RegExp(`^${start}`).test(one.getAttribute('aria-label') ?? one.textContent),
            ),
        name,
      );
      if (!control) throw new Error(`Nothing is called "${name}" in:\n${await text()}`);
      await action(`/element/${control[ELEMENT]}`);
    }, PATIENCE);

  return {
    run,
    open: (url: string) => command('/url', { url }),
    reload: () => command('/refresh'),
    click: (name: string) => withControl(name, (element) => command(`${element}/click`)),
    type: (name: string, keys: string) =>
      withControl(name, (element) => command(`${element}/value`, { text: keys })),
    shows: (words: RegExp) =>
      vi.waitFor(async () => {
        const shown = await text();
        if (!words.test(shown)) throw new Error(`${words} is not in:\n${shown}`);
      }, PATIENCE),
    close: () => send('DELETE', `/session/${sessionId}`).finally(stop),
  };
}
