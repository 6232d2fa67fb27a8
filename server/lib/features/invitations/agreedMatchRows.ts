import { sql } from 'kysely';

import { freePlaces } from '@/lib/rules/invitations';
import type { AgreedMatch } from '@/types/agreedMatches';
import type { PageInput } from '@/types/fields';
import type { MatchFormat } from '@/types/matches';

import { findGame, type Game, isCalledOff, loadGames, matchesOf, playerIdsOf } from './games';
import { invitationsTo } from './invitationRows';
import type { ClubReading, MemberReading } from '../../platform/context';
import { paginate } from '../../platform/paging';
import { notFound } from '../../platform/refusal';
import { blockedIds } from '../relations';

type Member = ClubReading & { userId: string };

const comingMatchesOf = ({ db, club, userId, nowIso }: Member) =>
  db
    .selectFrom('agreedMatches')
    .select('id as agreedMatchId')
    .where('clubId', '=', club.id)
    .where('startsAt', '>', nowIso)
    // As an array it is read once. As a join it may be read again for each of the club's matches.
    .where(sql<boolean>`id = any(array${matchesOf(userId)})`);

const gamesOf = async (reading: ClubReading, keys: { agreedMatchId: string }[]) =>
  keys.length > 0 ? keys.map(await loadGames(reading, keys)) : [];

/** A member's matches that start then, or whose last offered time that is. One with a court comes first. */
export const matchesAt = async (member: Member, start: string) =>
  gamesOf(
    member,
    await comingMatchesOf(member)
      .where('startsAt', '=', start)
      .orderBy('bookingId')
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
  );

/** A member's matches at a time when they might join these players. One that shares a player would be a copy. */
export async function rivalsOf(member: Member, start: string, playerIds: string[]) {
  return (await matchesAt(member, start))
    .filter(({ offeredTimes }) => offeredTimes.length === 0)
    .map((match) => ({ match, shared: match.players.find(({ id }) => playerIds.includes(id)) }));
}

export const matchesNeedingCourt = async (member: Member) =>
  gamesOf(
    member,
    await comingMatchesOf(member).where('bookingId', 'is', null).orderBy('startsAt').orderBy('id').execute(),
  );

/**
 * Subquery of a member's matches, in any club, that were agreed with someone and have no court.
 * With a court, a match is in their plans as its booking.
 */
export const matchesWithoutCourt = (userId: string) =>
  sql<{ id: string; clubId: string; format: MatchFormat; startsAt: string }>`(
    select id, agreed_matches.club_id, format, starts_at
    from agreed_matches join agreed_match_players as mine on agreed_match_id = id
    where user_id = ${userId} and (
      exists (select from agreed_match_players where agreed_match_id = mine.agreed_match_id and user_id <> ${userId})
      or exists (select from invitations where agreed_match_id = mine.agreed_match_id and status = 'accepted')))`;

function summaryOf(game: Game) {
  const { agreedMatchId: id, format, booking, start, players, offeredTimes } = game;
  if (!id || !format) throw notFound();
  return {
    id,
    format,
    start,
    booking,
    bookingId: booking?.id ?? null,
    players,
    offeredTimes: offeredTimes.map((time) => time.start),
    placesLeft: freePlaces(game),
    calledOff: isCalledOff(game),
  };
}

export async function listAgreedMatches(reading: MemberReading, page: PageInput) {
  const { items, nextCursor } = await paginate(comingMatchesOf(reading), page, {
    by: ['agreedMatches.startsAt', 'agreedMatches.id'],
    direction: 'asc',
  });
  return { items: (await gamesOf(reading, items)).map(summaryOf), nextCursor };
}

/** Any member may follow a shared link, but only its players and invitees see who was asked. */
export async function readAgreedMatch(
  reading: MemberReading,
  key: { agreedMatchId: string },
): Promise<AgreedMatch> {
  const { db, club, userId } = reading;
  const game = await findGame(reading, key);
  const invitations = await invitationsTo(reading, game);
  if (playerIdsOf(game).includes(userId)) return { ...summaryOf(game), invitations };

  const blocked = await blockedIds(db, club.id, userId);
  if (playerIdsOf(game).some((id) => blocked.includes(id))) throw notFound();
  const wasAsked = invitations.some(({ to }) => to.id === userId);
  return {
    ...summaryOf(game),
    invitations: invitations.filter(({ to }) => wasAsked && !blocked.includes(to.id)),
  };
}
