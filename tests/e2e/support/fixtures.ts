import path from 'node:path';

import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { addSite } from '@/server/site';

import { openLine } from '../../support/line';
import { startServer, type TestServer } from '../../support/server';

export { expect };

/** A Monday, 08:00 in Berlin. The server's clock stands here until a test moves it. */
export const NOW = '2027-03-01T07:00:00.000Z';

/** Chromium logs refusals and lost connections as errors, though the app handles them. */
const HANDLED =
  /^Failed to load resource: (net::ERR_|the server responded with a status of 4)|^WebSocket connection to/;

export interface Phone extends Page {
  /** The phone loses its network, and knows it. */
  goOffline(): Promise<void>;
  /** The phone has a network, but neither requests nor its socket reach the server. */
  loseServer(): void;
  /** Undoes either. */
  goOnline(): Promise<void>;
}

type OpenApp = (
  person: { id: string; token?: string } | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Phone>;

function signedIn(origin: string, { id, token = '' }) {
  const session = JSON.stringify({ state: { userId: id }, version: 0 });
  const localStorage = [
    { name: 'token', value: token },
    { name: 'personal.session', value: session },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const test = base.extend<{ now: string; server: TestServer; openApp: OpenApp }>({
  now: [NOW, { option: true }],

  /** The real server and web build on a fresh database. */
  server: async ({ now }, use) => {
    const webRoot = path.resolve('dist/web');
    const server = await startServer({ now, prepare: (app) => addSite(app, { webRoot, encrypted: false }) });
    await use(server);
    await server.close();
  },

  /** Opens the app on a phone of its own, as `person` or signed out. An error in its console fails the test. */
  openApp: async ({ browser, server }, use) => {
    const errors: string[] = [];
    const cleanUps: (() => unknown)[] = [];

    await use(async (person, screen = '/', options = {}) => {
      const line = await openLine(server.origin);
      const storageState = person ? signedIn(line.origin, person) : undefined;
      const context = await browser.newContext({ baseURL: line.origin, storageState, ...options });
      cleanUps.push(() => context.close(), line.close);
      context.on('weberror', (thrown) => errors.push(thrown.error().stack ?? thrown.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error' && !HANDLED.test(message.text())) errors.push(message.text());
      });
      // Chromium logs only some breaches of the content security policy by itself.
      await context.addInitScript(() =>
        addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI, sourceFile }) =>
          console.error(`${violatedDirective} blocked ${blockedURI} in ${sourceFile}`),
        ),
      );

      const page = await context.newPage();
      await page.goto(screen);
      return Object.assign(page, {
        loseServer: line.cut,
        async goOffline() {
          await context.setOffline(true);
          line.cut();
        },
        async goOnline() {
          line.restore();
          await context.setOffline(false);
        },
      });
    });

    const seen = [...errors];
    for (const cleanUp of cleanUps) await cleanUp();
    expect(seen, 'errors in the browser console').toEqual([]);
  },
});
