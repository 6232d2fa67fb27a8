import Fastify from 'fastify';

import { startServer, type TestServer } from '../../support/server';

// Each test file gets the real routes on a database of its own. This side door moves their clocks.
const servers = new Map<string, TestServer>();

const commands = {
  async start() {
    const server = await startServer({ now: new Date().toISOString() });
    servers.set(server.origin, server);
    return server.origin;
  },
  async signUp(server: TestServer, displayName: string, email?: string) {
    return server.signUp(displayName, email ?? undefined);
  },
  setClock: (server: TestServer, instant: string) => server.clock.set(instant),
  advanceClock: (server: TestServer, span) => server.clock.advance(span),
  sweep: (server: TestServer) => server.sweep(),
  mails: (server: TestServer) => server.mails,
  devices: (server: TestServer) => server.db.selectFrom('devices').select(['token', 'platform']).execute(),
  close: (server: TestServer) => servers.delete(server.origin) && server.close(),
};

const control = Fastify();
control.post('/', async ({ body: { command, origin, values } }: any) => ({
  result: await commands[command](servers.get(origin), ...values),
}));

process.once('disconnect', () => process.exit());
void control.listen({ port: 0, host: '127.0.0.1' }).then((url) => process.send(url));
