import { startCluster } from './cluster';

/** Gives the run a temporary PostgreSQL server, unless TEST_DATABASE_URL names one. */
export default async function ensurePostgres() {
  if (process.env.TEST_DATABASE_URL) return;
  const cluster = await startCluster();
  process.env.TEST_DATABASE_URL = cluster.url;
  return cluster.remove;
}
