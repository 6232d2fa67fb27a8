import * as z from 'zod';

import { endpoint } from './endpoint';
import { searchText } from './fields';

export const zoneOffsetsSchema = z
  .array(z.tuple([z.number(), z.number()]))
  .default([])
  .describe(
    "The club's clock by the server's rules: from each Unix time, in ms, the minutes that it is ahead of UTC",
  );
export type ZoneOffsets = z.infer<typeof zoneOffsetsSchema>;

export const timeZoneEndpoints = {
  search: endpoint({
    method: 'GET',
    path: '/time-zones',
    summary: 'Find a time zone by its id, a city or a country',
    access: 'user',
    input: z.object({ q: searchText.default('') }),
    reply: z.object({ items: z.array(z.object({ timeZone: z.string(), place: z.string() })) }),
  }),
};
