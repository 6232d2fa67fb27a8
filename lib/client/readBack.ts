import * as z from 'zod';

import { addressOf, type Endpoint } from '@/types/endpoint';

import { problemOf } from './ApiError';
import { send } from './call';
import { readTable } from './readTable';

const thingSchema = z.looseObject({ id: z.string() });

/** Whether the thing that a write made or changed is still as its reply says. Undefined when no read can tell. */
export async function isStillSo(endpoint: Endpoint, input: unknown, reply: unknown) {
  const thing = thingSchema.safeParse(reply).data;
  const [, collection, id = thing?.id] = addressOf(endpoint, input).url.split('/');
  const isReadable = Object.keys(readTable).some((path) => path.replace(/:\w+$/, '') === `/${collection}/`);
  if (!thing || id !== thing.id || !isReadable || endpoint.method === 'DELETE') return undefined;
  try {
    const current = thingSchema.safeParse(await send({ url: `/${collection}/${id}` })).data;
    // A read shows nested parts in more detail, so the plain fields decide: status, version, times.
    return (
      current &&
      Object.entries(thing).every(
        ([name, value]) => typeof value === 'object' || value === (current[name] ?? value),
      )
    );
  } catch (error) {
    if (problemOf(error).code === 'unreachable') throw error;
    return false;
  }
}
