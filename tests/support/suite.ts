import { afterAll, beforeAll, beforeEach } from 'vitest';

import { startServer, type TestServer } from './server';

/** A Monday, 08:00 in Berlin. */
export const NOW = '2027-03-01T07:00:00.000Z';

/** One server for a test file. Tests keep apart by founding their own clubs; each starts at `NOW`. */
export function serverForFile(options: Record<string, any> = {}) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startServer({ now: NOW, ...options })));
  beforeEach(() => server.clock.set(options.now ?? NOW));
  afterAll(() => server.close());
  return server;
}
