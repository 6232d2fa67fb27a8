import { z } from 'zod';

import {
  blockHitSchema,
  blockPlanInput,
  blockSchema,
  blockSeriesSchema,
  cancelBookingsInput,
  closureSchema,
} from '../blocks';
import { REASON_MAX } from '../bookings';
import { PAGE_MAX } from '../constants';
import { endpoint } from '../endpoint';
import { failsWith, idSchema, line, nothing, pageInput, pageOf } from '../fields';

export const blockEndpoints = {
  preview: endpoint({
    method: 'POST',
    path: '/blocks/preview',
    summary: 'The bookings that a block would cancel, and the events that it falls on',
    access: 'admin',
    input: () => blockPlanInput,
    reply: () => blockHitSchema,
  }),
  create: endpoint({
    method: 'POST',
    path: '/blocks',
    summary: 'Block one court, all or the outdoor ones, once or weekly; replies with the first block',
    access: 'admin',
    input: () =>
      blockPlanInput
        .safeExtend({ reason: line(0, REASON_MAX).default(''), cancelBookings: cancelBookingsInput })
        .refine(({ weather, reason }) => weather || reason !== '', failsWith('required', {}, 'reason')),
    reply: () => blockSchema.extend({ count: z.number(), cancelledBookings: z.number() }),
    status: 201,
  }),
  list: endpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'The blocks that have not ended, soonest first',
    access: 'admin',
    input: () => pageInput.extend({ seriesId: idSchema.optional() }),
    reply: () => pageOf(blockSchema),
  }),
  series: endpoint({
    method: 'GET',
    path: '/blocks/series',
    summary: 'The same blocks, grouped by the step that made them',
    access: 'admin',
    input: () => pageInput,
    reply: () => pageOf(blockSeriesSchema),
  }),
  closures: endpoint({
    method: 'GET',
    path: '/closures',
    summary: 'The weather closures that have not ended, soonest first',
    access: 'member',
    input: () => nothing,
    reply: () => pageOf(closureSchema),
  }),
  reopen: endpoint({
    method: 'DELETE',
    path: '/closures',
    summary: 'Lift weather closures in one step, and tell those who lost a game to them',
    access: 'admin',
    input: () => z.object({ closureIds: z.array(idSchema).min(1).max(PAGE_MAX) }),
    reply: () => z.object({ count: z.number() }),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/blocks/:blockId',
    summary: 'Remove a block, or all that is left of its series',
    access: 'admin',
    input: () => z.object({ blockId: idSchema, wholeSeries: z.boolean().default(false) }),
    reply: () => z.object({ count: z.number() }),
  }),
};
