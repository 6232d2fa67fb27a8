import pg from 'pg';

import { isLoopback } from '../loopback';
import type { Database } from '../services';
import { types } from './columnParsers';
import { NotificationListener } from './notificationListener';
import { queriesOn } from './queryBuilder';
import { applySettings, SESSION_SETTINGS, withPreparedStatements } from './statements';

const CONNECT_TIMEOUT_MS = 10_000;

/** How a running server shows in pg_stat_activity. */
export const LISTENER_NAME = 'beach-volleyball-club listener';

// A server that freezes in the middle of a change loses its locks, and those who waited for them carry on.
const SETTINGS = { ...SESSION_SETTINGS, idle_in_transaction_session_timeout: '5s', lock_timeout: '8s' };

/** The driver's settings. Off this machine they ask for verified TLS, which the URL's own `sslmode` overrides. */
export function connectionSettings(url: string): pg.ClientConfig {
  const { host } = new pg.Client({ connectionString: url });
  return {
    connectionString: url,
    ...(!isLoopback(host) && !host.startsWith('/') && { ssl: { rejectUnauthorized: true } }),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    types,
  };
}

export function postgresDatabase(url: string): Database {
  const config = connectionSettings(url);
  // Not as start-up options, which PgBouncer refuses and which the URL's own would replace.
  const pool = new pg.Pool({
    ...config,
    pipeline: true,
    onConnect: (client) => applySettings(client, SETTINGS),
  });
  // A lost connection fails the query that uses it. Unheard, the same error would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const listener = new NotificationListener({ ...config, application_name: LISTENER_NAME });

  async function connect() {
    const client = await pool.connect();
    return withPreparedStatements(client, client.release);
  }

  return {
    ...queriesOn({ connect, end: () => pool.end() }),
    isParallel: true,
    listen: (channel, onMessage, onGap) => listener.listen({ channel, onMessage, onGap }),
    caughtUp: () => listener.caughtUp(),
    async close() {
      await listener.close();
      await pool.end();
    },
  };
}
