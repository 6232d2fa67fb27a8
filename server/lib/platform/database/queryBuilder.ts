import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';

import type { Db, Tables } from './tables';

export function queryBuilderOn(pool: PostgresPool): Db {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}
