import { type InferResult, sql } from 'kysely';

import { isInvolved, type MatchActor, movesFor } from '@/lib/rules/matchMoves';
import { type Lineup, lineupOf } from '@/lib/rules/matchResult';
import { type RatedPlayer, rateMatch } from '@/lib/rules/rating';
import type { ParsedInputOf } from '@/types/endpoint';
import type { matchEndpoints } from '@/types/endpoints/matches';
import type { Page, PageInput } from '@/types/fields';
import type { Match, MatchStep, RatingWorking } from '@/types/matches';
import type { OccasionIds } from '@/types/occasions';
import type { Person } from '@/types/people';

import type { ClubReading, MemberReading } from '../../platform/context';
import { type Order, paginate } from '../../platform/paging';
import { personOf } from '../../platform/people';
import { notFound } from '../../platform/refusal';

/** The user ids of a row of `matches`, by seat. */
export const playerIdsOfMatch = sql<string[]>`(
  select array_agg(user_id order by seat) from match_players where match_id = matches.id)`;

export const withLineups = <Row extends { playerIds: string[] }>(rows: readonly Row[]) =>
  rows.map((row) => ({ ...row, ...lineupOf(row.playerIds) }));

const sideInMatch = (userId: unknown) =>
  sql`(select side from match_players as seated where seated.match_id = matches.id and seated.user_id = ${userId})`;

/** Condition on a row of `matches`: `whoConfirms`, for a member's list. */
export const waitsFor = (userId: unknown) =>
  sql<boolean>`(matches.status = 'pending'
    and ${sideInMatch(userId)} <> coalesce(${sideInMatch(sql.ref('matches.recordedBy'))}, matches.winner))`;

/** Condition on a row of `table`: it was played in the occasion with these ids. */
export const playedIn = (table: 'matches' | 'rotations', ids: Partial<OccasionIds>) =>
  sql<boolean>`(${sql.ref(`${table}.bookingId`)} = ${ids.bookingId}
    or ${sql.ref(`${table}.agreedMatchId`)} = ${ids.agreedMatchId}
    or ${sql.ref(`${table}.eventId`)} = ${ids.eventId})`;

/** The club's pending matches, in the order in which they would confirm themselves. */
export const pendingMatches = ({ db, club }: ClubReading) =>
  db
    .selectFrom('matches')
    .select([
      'id as matchId',
      'winner',
      'recordedBy',
      'confirmsAt',
      'rotationId',
      playerIdsOfMatch.as('playerIds'),
    ])
    .where('clubId', '=', club.id)
    .where('status', '=', 'pending')
    .orderBy('confirmsAt')
    .orderBy('seq');

export type PendingMatch = InferResult<ReturnType<typeof pendingMatches>>[number] & Lineup;

const seatsOfMatch = sql<(RatedPlayer & { person: Person })[]>`(
  select json_agg(json_build_object(
    'userId', seated.user_id, 'person', ${personOf('seated.userId')},
    'rating', rating, 'ratedMatches', rated_matches) order by seat)
  from match_players as seated join memberships using (club_id, user_id)
  where seated.match_id = matches.id)`;

const appliedToMatch = sql<RatingWorking[] | null>`(
  select json_agg(json_build_object(
    'userId', user_id, 'ratingBefore', rating_before, 'expected', expected, 'k', k, 'change', change) order by seat)
  from rating_changes where match_id = matches.id)`;

const stepsOfMatch = sql<MatchStep[] | null>`(
  select json_agg(json_build_object(
    'move', move, 'actor', ${personOf('step.actorId')}, 'reason', reason, 'createdAt', step.created_at) order by seq)
  from match_steps as step where step.match_id = matches.id)`;

const selectMatches = ({ db, club }: ClubReading) =>
  db
    .selectFrom('matches')
    .selectAll('matches')
    .select([seatsOfMatch.as('seats'), appliedToMatch.as('applied'), stepsOfMatch.as('steps')])
    .select(personOf('matches.recordedBy').as('recorder'))
    .where('matches.clubId', '=', club.id);

type MatchRow = InferResult<ReturnType<typeof selectMatches>>[number];

function present({ seats, applied, steps, ...row }: MatchRow, viewer: MatchActor): Match {
  const match = { ...row, ...lineupOf(seats.map((seat) => seat.userId)) };
  const isUndecided = match.status === 'pending' || match.status === 'disputed';
  const seesReasons = isInvolved(match, viewer.userId) || viewer.adminIds.includes(viewer.userId);
  return {
    ...match,
    players: seats.map((seat) => seat.person),
    ratingDeltas: Object.fromEntries((applied ?? []).map(({ userId, change }) => [userId, change])),
    workings: isUndecided ? rateMatch(seats, match.winner) : (applied ?? []),
    steps: (steps ?? []).map((step) => ({
      ...step,
      reason: seesReasons ? step.reason : null,
      createdAt: new Date(step.createdAt).toISOString(),
    })),
    moves: movesFor(match, viewer),
  };
}

export async function adminIdsOf({ db, club }: ClubReading) {
  const admins = await db
    .selectFrom('memberships')
    .select('userId')
    .where('clubId', '=', club.id)
    .where('role', '=', 'admin')
    .execute();
  return admins.map((admin) => admin.userId);
}

export const actorOf = async (reading: MemberReading): Promise<MatchActor> => ({
  userId: reading.userId,
  adminIds: reading.role === 'admin' ? await adminIdsOf(reading) : [],
});

export async function getMatch(reading: MemberReading, { matchId }: { matchId: string }) {
  const row = await selectMatches(reading)
    .where('matches.id', '=', matchId)
    .executeTakeFirstOrThrow(notFound);
  return present(row, await actorOf(reading));
}

async function presentPage(reading: MemberReading, page: Page<MatchRow>) {
  const viewer = await actorOf(reading);
  return { ...page, items: page.items.map((row) => present(row, viewer)) };
}

const NEWEST_FIRST: Order = { by: ['matches.playedAt', 'matches.seq'], direction: 'desc' };
const PLAYERS_NEWEST_FIRST: Order = { by: ['own.playedAt', 'own.matchSeq'], direction: 'desc' };

export async function listMatches(
  reading: MemberReading,
  {
    userId,
    status,
    rotationId,
    inRotation,
    cursor,
    limit,
    ...occasion
  }: ParsedInputOf<typeof matchEndpoints.list>,
) {
  const page = { cursor, limit };
  let matches = selectMatches(reading);
  if (status) matches = matches.where('matches.status', '=', status);
  if (rotationId) matches = matches.where('matches.rotationId', '=', rotationId);
  if (inRotation !== undefined)
    matches = matches.where('matches.rotationId', inRotation ? 'is not' : 'is', null);
  if (Object.keys(occasion).length > 0) matches = matches.where(playedIn('matches', occasion));
  if (!userId) return presentPage(reading, await paginate(matches, page, NEWEST_FIRST));
  const played = matches
    .innerJoin('matchPlayers as own', 'own.matchId', 'matches.id')
    .where('own.userId', '=', userId)
    .where('own.clubId', '=', reading.club.id);
  return presentPage(reading, await paginate(played, page, PLAYERS_NEWEST_FIRST));
}

export async function listMatchesToConfirm(reading: MemberReading, page: PageInput) {
  const waiting = selectMatches(reading).where(waitsFor(reading.userId));
  return presentPage(reading, await paginate(waiting, page, NEWEST_FIRST));
}
