import { z } from 'zod';

import { endpoint } from '../endpoint';
import { searchText } from '../fields';

export const timeZoneEndpoints = {
  search: endpoint({
    method: 'GET',
    path: '/time-zones',
    summary: 'Find a time zone by its id, a city or a country',
    access: 'user',
    input: () => z.object({ q: searchText.default('') }),
    reply: () => z.object({ items: z.array(z.object({ timeZone: z.string(), place: z.string() })) }),
  }),
};
