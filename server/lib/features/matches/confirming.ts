import { sql } from 'kysely';

import { seatsOf } from '@/lib/rules/matchResult';

import { type PendingMatch, pendingMatches, waitsFor, withLineups } from './matchRows';
import { takeSteps } from './steps';
import type { ClubChange, MemberChange } from '../../platform/context';
import { notifyEach } from '../notifications';
import { addToLedger } from '../ranking';

const BATCH = 500;

/** Rates matches in the given order: now by a player's hand, or else each at the instant that its time ran out. */
async function confirmEach(change: ClubChange, matches: readonly PendingMatch[], actorId?: string) {
  if (matches.length === 0) return;
  const confirmed = matches.map((match) => ({
    ...match,
    playerIds: seatsOf(match),
    appliedAt: actorId ? change.nowIso : match.confirmsAt,
  }));
  await takeSteps(
    change,
    confirmed.map(({ matchId, appliedAt }) => ({ matchId, move: 'confirm', actorId, createdAt: appliedAt })),
  );
  await addToLedger(change, confirmed);
  // A rotation's players have had their one notice.
  const told = confirmed.filter((match) => !match.rotationId);
  await notifyEach(
    change,
    'match.confirmed',
    told.map(({ matchId, playerIds }) => ({ recipients: playerIds, references: { matchId, actorId } })),
  );
}

/** Confirms, oldest first, each match whose time to answer has run out. */
export async function confirmOverdue(change: ClubChange) {
  const overdue = await pendingMatches(change)
    .where('confirmsAt', '<=', change.nowIso)
    .limit(BATCH)
    .execute();
  await confirmEach(change, withLineups(overdue));
  if (overdue.length === BATCH) await confirmOverdue(change);
}

/** Confirms those of the matches that wait for this member, in the order of their recording. */
export async function confirmWaiting(change: MemberChange, matchIds: readonly string[]) {
  const waiting = await pendingMatches(change)
    .where(sql<boolean>`id = any(${matchIds}::uuid[])`)
    .where(waitsFor(change.userId))
    .execute();
  await confirmEach(change, withLineups(waiting), change.userId);
}
