import { sql } from 'kysely';

import { HOURS_TO_ANSWER } from '@/lib/rules/matchMoves';
import {
  isSameResult,
  lineupOf,
  lineupProblem,
  playedAtProblem,
  scoreProblem,
  seatsOf,
  winnerOf,
} from '@/lib/rules/matchResult';
import { minutesAfter } from '@/lib/rules/ranges';
import { sideOfSeat } from '@/lib/rules/rating';
import type { ParsedInputOf } from '@/types/endpoint';
import type { matchEndpoints } from '@/types/matches';

import { getMatch, playerIdsOfMatch } from './matchRows';
import type { MemberChange } from '../../platform/context';
import { Refusal, refusal } from '../../platform/refusal';
import { announce } from '../../platform/transactions';
import { notify } from '../notifications';

const DUPLICATE_WINDOW_MINUTES = 120;

type Result = ParsedInputOf<typeof matchEndpoints.record>;

async function checkResult({ db, club, userId, now }: MemberChange, result: Result) {
  const members = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'displayName', 'status'])
    .where('clubId', '=', club.id)
    .where(sql<boolean>`user_id = any(${seatsOf(result)}::uuid[])`)
    .execute();
  const known = new Map(
    members.map((member) => [
      member.userId,
      { name: member.displayName, active: member.status === 'active' },
    ]),
  );
  const problem =
    lineupProblem(result, userId, (id) => known.get(id)) ??
    scoreProblem(result.sets) ??
    playedAtProblem(result.playedAt, now);
  if (problem) throw new Refusal(problem);
}

async function refuseDuplicate({ db, club, userId }: MemberChange, result: Result, playedAt: string) {
  const nearby = await db
    .selectFrom('matchPlayers as own')
    .innerJoin('matches', 'matches.id', 'own.matchId')
    .select(['matches.id', 'matches.sets', playerIdsOfMatch.as('playerIds')])
    .where('own.userId', '=', userId)
    .where('own.clubId', '=', club.id)
    .where('own.playedAt', '>=', minutesAfter(playedAt, -DUPLICATE_WINDOW_MINUTES))
    .where('own.playedAt', '<=', minutesAfter(playedAt, DUPLICATE_WINDOW_MINUTES))
    .where('matches.status', '<>', 'void')
    .orderBy('own.matchSeq', 'desc')
    .execute();
  const same = nearby.find(({ sets, playerIds }) => isSameResult(result, { sets, ...lineupOf(playerIds) }));
  if (same) throw refusal('possible_duplicate', { matchId: same.id });
}

/** A result is tied only to the recorder's own booking or invitation. Any other id is dropped. */
const occasionOf = ({ userId }: MemberChange, { bookingId, invitationId }: Result) => ({
  bookingId: bookingId
    ? sql<string | null>`(select id from reservations where id = ${bookingId} and (owner_id = ${userId}
        or exists (select from booking_players where booking_id = reservations.id and user_id = ${userId})))`
    : null,
  invitationId: invitationId
    ? sql<
        string | null
      >`(select id from invitations where id = ${invitationId} and ${userId} in (from_id, to_id))`
    : null,
});

export async function recordMatch(change: MemberChange, result: Result) {
  const { db, club, userId, nowIso } = change;
  const playedAt = result.playedAt ?? nowIso;
  await checkResult(change, result);
  if (!result.allowDuplicate) await refuseDuplicate(change, result, playedAt);

  const { id: matchId, seq: matchSeq } = await db
    .insertInto('matches')
    .values({
      clubId: club.id,
      format: result.format,
      sets: JSON.stringify(result.sets),
      winner: winnerOf(result.sets),
      status: 'pending',
      playedAt,
      recordedBy: userId,
      recordedAt: nowIso,
      confirmsAt: minutesAfter(nowIso, HOURS_TO_ANSWER * 60),
      ...occasionOf(change, result),
    })
    .returning(['id', 'seq'])
    .executeTakeFirstOrThrow();
  const playerIds = seatsOf(result);
  const seats = playerIds.map((playerId, index) => ({
    userId: playerId,
    seat: index + 1,
    side: sideOfSeat(index, playerIds.length),
  }));
  await db
    .insertInto('matchPlayers')
    .values(seats.map((seat) => ({ ...seat, matchId, matchSeq, playedAt, clubId: club.id })))
    .execute();

  const opponents = result.teamA.includes(userId) ? result.teamB : result.teamA;
  await notify(change, opponents, 'match.toConfirm', { matchId, actorId: userId });
  announce(change, ['matches'], playerIds);
  return getMatch(change, { matchId });
}
