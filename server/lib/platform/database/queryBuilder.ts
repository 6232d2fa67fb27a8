import {
  CamelCasePlugin,
  type IdentifierNode,
  Kysely,
  type PluginTransformQueryArgs,
  PostgresDialect,
  type PostgresPool,
  PostgresQueryCompiler,
} from 'kysely';

import type { Database } from '../services';
import type { Db, Tables } from './tables';

/** Leaves the names in a query to the compiler, where the plugin would copy the whole query to change them. */
class CamelCaseRows extends CamelCasePlugin {
  override transformQuery = ({ node }: PluginTransformQueryArgs) => node;
  override snakeCase(name: string) {
    return super.snakeCase(name);
  }
}
const camelCase = new CamelCaseRows();

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override compileUnwrappedIdentifier({ kind, name }: IdentifierNode) {
    super.compileUnwrappedIdentifier({ kind, name: camelCase.snakeCase(name) });
  }
}

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler = () => new SnakeCaseCompiler();
}

const builderOn = (pool: PostgresPool): Db =>
  new Kysely<Tables>({ dialect: new SnakeCaseDialect({ pool }), plugins: [camelCase] });

/** A connection answers its reads one after another, so a rush is spread over several. */
const READS_TOGETHER = 8;

export function queriesOn(pool: PostgresPool): Pick<Database, 'db' | 'withConnection' | 'readTogether'> {
  // Kysely's own `connection` waits for each answer before it sends the next query.
  async function withConnection<Result>(work: (db: Db) => Promise<Result>) {
    const connection = await pool.connect();
    const shared = { query: connection.query, release() {} };
    let isReleased = false;
    async function connect() {
      if (isReleased) throw new Error('A query outlived its connection.');
      return shared;
    }
    try {
      return await work(builderOn({ connect, end: async () => {} }));
    } finally {
      isReleased = true;
      connection.release();
    }
  }

  /** The reads that wait for a connection, and the promise of it. */
  let waiting: { reads: Promise<unknown>[]; db: Promise<Db> } | undefined;

  function startWaiting() {
    const reads: Promise<unknown>[] = [];
    const closeToOthers = () => waiting?.reads === reads && (waiting = undefined);
    const db = new Promise<Db>((resolve, reject) => {
      withConnection((connection) => {
        closeToOthers();
        resolve(connection);
        return Promise.allSettled(reads);
      }).catch((error: unknown) => {
        closeToOthers();
        reject(error);
      });
    });
    return { reads, db };
  }

  function readTogether<Result>(read: (db: Db) => Promise<Result>) {
    if (!waiting || waiting.reads.length >= READS_TOGETHER) waiting = startWaiting();
    const result = waiting.db.then(read);
    waiting.reads.push(result);
    return result;
  }

  return { db: builderOn(pool), withConnection, readTogether };
}
