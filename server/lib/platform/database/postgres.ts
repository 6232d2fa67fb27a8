import pg from 'pg';

import type { Database } from '../services';
import { types } from './columnParsers';
import { NotificationListener } from './notificationListener';
import { queryBuilderOn } from './queryBuilder';
import { withPreparedStatements, SESSION_SETTINGS } from './statements';

const CONNECT_TIMEOUT_MS = 10_000;

/** How a running server shows in pg_stat_activity. */
export const LISTENER_NAME = 'beach-volleyball-club listener';

export function postgresDatabase(url: string): Database {
  const config: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    // A server that vanishes in the middle of a change must not hold its club's lock for good.
    idle_in_transaction_session_timeout: 60_000,
    options: Object.entries(SESSION_SETTINGS)
      .map(([name, value]) => `-c ${name}=${value}`)
      .join(' '),
    types,
  };
  const pool = new pg.Pool(config);
  // A lost connection fails the query that uses it. Unheard, the same error would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const listener = new NotificationListener({ ...config, application_name: LISTENER_NAME });

  async function connect() {
    const client = await pool.connect();
    return withPreparedStatements(client, client.release);
  }

  return {
    db: queryBuilderOn({ connect, end: () => pool.end() }),
    listen: (channel, onMessage, onGap) => listener.listen({ channel, onMessage, onGap }),
    caughtUp: () => listener.caughtUp(),
    async close() {
      await listener.close();
      await pool.end();
    },
  };
}
