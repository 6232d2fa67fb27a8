import type * as z from 'zod';

import type { Endpoint } from '@/types/endpoint';

import { playerIdsOfMatch } from './matchRows';
import { takeSteps } from './steps';
import type { ClubChange, ClubReading, MemberReading } from '../../platform/context';
import type { RawReply, Routes } from '../../platform/http/routes';
import { clubMemory } from '../../platform/live/memory';
import { announce, changeClub } from '../../platform/transactions';
import { notify } from '../notifications';
import { addToLedger, finishReplay, isReplaying } from '../ranking';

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

async function unsettledIn(reading: ClubReading) {
  const next = await pendingMatches(reading).select('confirmsAt').limit(1).executeTakeFirst();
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
