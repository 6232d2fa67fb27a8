import { type CompiledQuery, type RawBuilder, sql } from 'kysely';

import type { Db } from './tables';

/** Stands in a query for one of the values that each run is given. */
export type Given<Values> = <Name extends keyof Values & string>(name: Name) => RawBuilder<Values[Name]>;

class Placeholder {
  constructor(readonly name: string) {}
}

/** For the busiest queries, which take longer to build than to send. Gives a function that reads their rows. */
export function compiledOnce<Values extends Record<string, unknown>, Row>(
  build: (given: Given<Values>, db: Db) => { compile(db: Db): CompiledQuery<Row> },
) {
  let compiled: CompiledQuery<Row> | undefined;
  return async (db: Db, values: Values) => {
    compiled ??= build((name) => sql`${new Placeholder(name)}`, db).compile(db);
    const parameters = compiled.parameters.map((value) =>
      value instanceof Placeholder ? values[value.name] : value,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
