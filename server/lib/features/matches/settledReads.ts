import type * as z from 'zod';

import type { Endpoint } from '@/types/endpoint';

import { confirmOverdue } from './confirming';
import { pendingMatches } from './matchRows';
import type { ClubReading, MemberReading } from '../../platform/context';
import type { RawReply, Routes } from '../../platform/http/routes';
import { clubMemory } from '../../platform/live/memory';
import { changeClub } from '../../platform/transactions';
import { finishReplay, isReplaying } from '../ranking';

const REMEMBERED_CLUBS = 2000;

async function unsettledIn(reading: ClubReading) {
  const next = await pendingMatches(reading).limit(1).executeTakeFirst();
  return { nextDue: next?.confirmsAt, replaying: await isReplaying(reading.db, reading.club.id) };
}

/** Like `routes.clubRead`, for reads that must wait for a void's replay, and show an overdue match as confirmed. */
export function settledReads(routes: Routes) {
  const { services } = routes;
  const recall = clubMemory<Awaited<ReturnType<typeof unsettledIn>>>(
    routes.feed,
    'matches',
    REMEMBERED_CLUBS,
  );

  return <Input extends z.ZodType, Reply extends z.ZodType>(
    endpoint: Endpoint<Input, Reply, 'member' | 'admin'>,
    handle: (reading: MemberReading, input: z.output<Input>) => Promise<z.input<Reply> | RawReply>,
  ) =>
    routes.clubRead(endpoint, async (reading, input) => {
      const clubId = reading.club.id;
      const { nextDue, replaying } = await recall(clubId, '', () => unsettledIn(reading));
      const isOverdue = nextDue !== undefined && nextDue <= reading.nowIso;
      if (replaying) await finishReplay(services, clubId);
      if (isOverdue) await changeClub(services, clubId, confirmOverdue);
      if (replaying || isOverdue) await services.database.caughtUp();
      return handle(reading, input);
    });
}
