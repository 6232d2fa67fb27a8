import { sql } from 'kysely';

import { confirmsAtOf, MAX_UNANSWERED, MAX_UNANSWERED_PER_PLAYER } from '@/lib/rules/matchMoves';
import {
  isSameResult,
  lineupProblem,
  playedAtProblem,
  type Result,
  scoreProblem,
  seatsOf,
  winnerOf,
} from '@/lib/rules/matchResult';
import { minutesAfter } from '@/lib/rules/ranges';
import { sideOfSeat } from '@/lib/rules/rating';
import type { MatchFormat } from '@/types/matches';
import type { OccasionIds } from '@/types/occasions';

import { playerIdsOfMatch, withLineups } from './matchRows';
import type { MemberChange } from '../../platform/context';
import { Refusal, refusal } from '../../platform/refusal';

const DUPLICATE_WINDOW_MINUTES = 12 * 60;

interface NewMatch extends Result, OccasionIds {
  format: MatchFormat;
  playedAt: string;
  rotationId?: string;
  allowDuplicate: boolean;
}

/** What the club knows of these people, for the rules that want active members. */
export async function lookUpMembers({ db, club }: MemberChange, userIds: readonly string[]) {
  const members = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'displayName as name', sql<boolean>`status = 'active'`.as('active')])
    .where('clubId', '=', club.id)
    .where(sql<boolean>`user_id = any(${userIds}::uuid[])`)
    .execute();
  return (userId: string) => members.find((member) => member.userId === userId);
}

/** The id of a match that stands with the same sides and sets, around the same time or in the same booking. */
export async function findDuplicate({ db, club }: MemberChange, match: NewMatch) {
  const { playedAt, bookingId, rotationId, teamA } = match;
  const aroundThen = sql`select match_id from match_players
    where user_id = ${teamA[0]} and club_id = ${club.id}
      and played_at between ${minutesAfter(playedAt, -DUPLICATE_WINDOW_MINUTES)}
        and ${minutesAfter(playedAt, DUPLICATE_WINDOW_MINUTES)}`;
  const nearby = await db
    .selectFrom('matches')
    .select(['id', 'sets', playerIdsOfMatch.as('playerIds')])
    .where(
      sql<boolean>`id in (${aroundThen} union all select id from matches where booking_id = ${bookingId})`,
    )
    .where('status', '<>', 'void')
    // Two games of rotations are two games, whatever their scores.
    .$if(rotationId !== undefined, (query) => query.where('rotationId', 'is', null))
    .orderBy('seq', 'desc')
    .execute();
  return withLineups(nearby).find((other) => isSameResult(match, other))?.id;
}

async function refusePileUp({ db, club, userId }: MemberChange, match: NewMatch) {
  const unanswered = await db
    .selectFrom('matches')
    .select(playerIdsOfMatch.as('playerIds'))
    .where('recordedBy', '=', userId)
    .where('clubId', '=', club.id)
    .where(sql<boolean>`status in ('pending', 'disputed')`)
    .execute();
  if (unanswered.length >= MAX_UNANSWERED) throw refusal('unanswered_limit', { max: MAX_UNANSWERED });
  const isSwamped = (playerId: string) =>
    playerId !== userId &&
    unanswered.filter(({ playerIds }) => playerIds.includes(playerId)).length >= MAX_UNANSWERED_PER_PLAYER;
  if (seatsOf(match).some(isSwamped))
    throw refusal('unanswered_player_limit', { max: MAX_UNANSWERED_PER_PLAYER });
}

/** Checks a result and stores it as pending. Whether the caller may record it, and who is told, is settled elsewhere. */
export async function saveMatch(change: MemberChange, match: NewMatch) {
  const { db, club, userId, now, nowIso } = change;
  const { format, sets, playedAt, bookingId, agreedMatchId, eventId, rotationId } = match;
  const playerIds = seatsOf(match);
  const problem =
    lineupProblem(match, await lookUpMembers(change, playerIds)) ??
    scoreProblem(sets) ??
    playedAtProblem(playedAt, now);
  if (problem) throw new Refusal(problem);
  const duplicateId = !match.allowDuplicate && (await findDuplicate(change, match));
  if (duplicateId) throw refusal('possible_duplicate', { matchId: duplicateId });
  await refusePileUp(change, match);

  const { id: matchId, seq: matchSeq } = await db
    .insertInto('matches')
    .values({
      clubId: club.id,
      format,
      sets: JSON.stringify(sets),
      winner: winnerOf(sets),
      status: 'pending',
      playedAt,
      recordedBy: userId,
      recordedAt: nowIso,
      confirmsAt: confirmsAtOf(nowIso),
      bookingId,
      agreedMatchId,
      eventId,
      rotationId,
    })
    .returning(['id', 'seq'])
    .executeTakeFirstOrThrow();
  const seats = playerIds.map((playerId, index) => ({
    userId: playerId,
    seat: index + 1,
    side: sideOfSeat(index, playerIds.length),
  }));
  await db
    .insertInto('matchPlayers')
    .values(seats.map((seat) => ({ ...seat, matchId, matchSeq, playedAt, clubId: club.id })))
    .execute();
  return matchId;
}
