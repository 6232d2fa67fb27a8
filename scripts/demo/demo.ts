import type { FastifyInstance } from 'fastify';
import sharp from 'sharp';
import type * as z from 'zod';

import type { Club } from '@/types/clubs';
import { addressOf, type Endpoint } from '@/types/endpoint';
import type { ErrorCode } from '@/types/errors';
import { errorReplySchema } from '@/types/errors/schemas';

export interface DemoPerson {
  id: string;
  displayName: string;
  email: string;
  token: string;
}

/** What each area needs to fill the demo club through the real routes. */
export interface Demo {
  club: Club;
  /** The admin login. */
  admin: DemoPerson;
  /** The member login, who should find something on every screen. */
  member: DemoPerson;
  /** The other active members, strongest first. */
  others: DemoPerson[];
  /** Plays one match and deletes their account, to show a former member. */
  leaver: DemoPerson;
  /** The real time. Seed nothing after it. */
  today: Date;
  /** Sets the server's clock, to act in the past: the club is 150 days old. It is `today` when an area begins. */
  travelTo(instant: Date | string): void;
  call: ReturnType<typeof callerOf>;
  upload: ReturnType<typeof uploaderOf>;
}

export const callerOf =
  (app: FastifyInstance) =>
  async <Input extends z.ZodType, Reply extends z.ZodType>(
    person: Pick<DemoPerson, 'token'> | null,
    endpoint: Endpoint<Input, Reply>,
    input: z.input<Input>,
    expectedRefusal?: ErrorCode,
  ) => {
    const { url, values } = addressOf(endpoint, input);
    const query = Object.fromEntries(Object.entries(values).map(([name, value]) => [name, String(value)]));
    const response = await app.inject({
      method: endpoint.method,
      url: `/api${url}`,
      headers: person ? { authorization: `Bearer ${person.token}` } : {},
      ...(endpoint.method === 'GET' ? { query } : { payload: values }),
    });
    const isAsExpected = expectedRefusal
      ? errorReplySchema.safeParse(response.json()).data?.error.code === expectedRefusal
      : response.statusCode < 300;
    if (!isAsExpected) throw new Error(`${endpoint.method} ${url} answered ${response.body}`);
    return response.json<z.output<Reply>>();
  };

/** Sends a drawing as a picture, and resolves to the stored image. */
export const uploaderOf =
  (app: FastifyInstance) =>
  async (person: DemoPerson, endpoint: Endpoint, svg: string, input = {}) => {
    const response = await app.inject({
      method: endpoint.method,
      url: `/api${addressOf(endpoint, input).url}`,
      headers: { authorization: `Bearer ${person.token}`, 'content-type': 'image/png' },
      payload: await sharp(Buffer.from(svg)).png().toBuffer(),
    });
    if (response.statusCode >= 300) throw new Error(`A demo picture was refused: ${response.body}`);
    return response.json<{ id: string }>();
  };

/** The item at `index`, going round the list as often as needed. */
export function cycle<Item>(items: readonly Item[], index: number) {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('The list is empty');
  return item;
}
