import * as z from 'zod';

const twins = new WeakMap<z.ZodType, z.ZodType>();

/** A schema's compiled twin, which parses several times faster. It is made at first use, to keep the start short. */
export function compiled<Schema extends z.ZodType>(schema: Schema): Schema;
export function compiled(schema: z.ZodType) {
  if (!twins.has(schema)) twins.set(schema, z.compile(schema));
  return twins.get(schema);
}
