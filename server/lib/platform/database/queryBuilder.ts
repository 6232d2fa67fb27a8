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

export function queriesOn(pool: PostgresPool): Pick<Database, 'db' | 'withConnection'> {
  return {
    db: builderOn(pool),
    // Kysely's own `connection` waits for each answer before it sends the next query.
    async withConnection(work) {
      const connection = await pool.connect();
      const shared = { ...connection, release() {} };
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
    },
  };
}
