import { installTriggers } from '@/server/lib/platform/changes/triggers';
import { migrate } from '@/server/lib/platform/database/migrate';
import { postgresDatabase } from '@/server/lib/platform/database/postgres';
import { announcements } from '@/server/lib/workflows/announcements';

import { startCluster } from './cluster';
import { createScratchDatabase } from './database';

/** Gives the run a temporary PostgreSQL server, unless TEST_DATABASE_URL names one, and a migrated database to copy. */
export default async function ensurePostgres() {
  const cluster = process.env.TEST_DATABASE_URL ? undefined : await startCluster();
  process.env.TEST_DATABASE_URL ??= cluster.url;

  const template = await createScratchDatabase();
  const { db, close } = postgresDatabase(template.url);
  await migrate(db);
  await installTriggers(db, announcements);
  await close();
  process.env.TEST_TEMPLATE = template.name;
  return cluster?.remove ?? template.drop;
}
