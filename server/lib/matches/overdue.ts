import type * as z from 'zod';

import type { Endpoint } from '@/types/endpoint';

import { announce, changeClub } from '../changes';
import type { ClubChange, ClubReading, MemberReading } from '../context';
import type { RawReply, Routes } from '../http/routes';
import { clubMemory } from '../live/memory';
import { notify } from '../notifications/notify';
import { addToLedger } from '../ranking/ledger';
import { playerIdsOfMatch } from './matchRows';
import { takeSteps } from './steps';

const BATCH = 500;
const REMEMBERED_CLUBS = 2000;

const pendingMatches = ({ db, club }: ClubReading) =>
  db
    .selectFrom('matches')
    .where('clubId', '=', club.id)
    .where('status', '=', 'pending')
    .orderBy('confirmsAt');

/** Confirms, oldest first, each match whose time to answer has run out, dated to the instant that it did. */
export async function confirmOverdue(change: ClubChange) {
  const overdue = await pendingMatches(change)
    .select(['id as matchId', 'winner', 'confirmsAt as appliedAt', playerIdsOfMatch.as('playerIds')])
    .where('confirmsAt', '<=', change.nowIso)
    .orderBy('seq')
    .limit(BATCH)
    .execute();
  if (overdue.length === 0) return;

  await takeSteps(
    change,
    'confirmed',
    overdue.map(({ matchId, appliedAt }) => ({ matchId, move: 'confirm', createdAt: appliedAt })),
  );
  await addToLedger(change, overdue);
  for (const { matchId, playerIds } of overdue)
    await notify(change, playerIds, 'match.confirmed', { matchId });
  announce(change, ['matches'], [...new Set(overdue.flatMap((match) => match.playerIds))]);
  if (overdue.length === BATCH) await confirmOverdue(change);
}

/** Like `routes.clubRead`, for reads that must show an overdue match as confirmed before any sweep has run. */
export function settledReads(routes: Routes) {
  const { services } = routes;
  const recallNextDue = clubMemory<{ confirmsAt: string } | undefined>(
    routes.feed,
    'matches',
    REMEMBERED_CLUBS,
  );

  return <Input extends z.ZodType, Reply extends z.ZodType>(
    endpoint: Endpoint<Input, Reply, 'member' | 'admin'>,
    handle: (reading: MemberReading, input: z.output<Input>) => Promise<z.input<Reply> | RawReply>,
  ) =>
    routes.clubRead(endpoint, async (reading, input) => {
      const next = await recallNextDue(reading.club.id, '', () =>
        pendingMatches(reading).select('confirmsAt').limit(1).executeTakeFirst(),
      );
      if (next && next.confirmsAt <= reading.nowIso) {
        await changeClub(services, reading.club.id, confirmOverdue);
        await services.database.caughtUp();
      }
      return handle(reading, input);
    });
}
