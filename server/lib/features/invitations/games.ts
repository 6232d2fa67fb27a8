import { sql } from 'kysely';

import { hasPassed } from '@/lib/rules/ranges';
import type { Booking } from '@/types/bookings';
import type { MatchFormat } from '@/types/matches';
import type { Person } from '@/types/people';

import type { ClubReading } from '../../platform/context';
import { isoText } from '../../platform/database/manyRows';
import { personOf } from '../../platform/people';
import { notFound, refusal } from '../../platform/refusal';
import { bookingsById } from '../booking';

/** What an invitation is to: a booking, an agreed match, or a match with its booking. */
export interface Game {
  agreedMatchId: string | null;
  format: MatchFormat | null;
  booking: Booking | null;
  /** While times are on offer, the first that is still to come. */
  start: string;
  /** The booking's owner or the match's organiser comes first. */
  players: Person[];
  offeredTimes: OfferedTime[];
}

interface OfferedTime {
  start: string;
  /** Ids of pending invitations, in the order of their answers. */
  tickedBy: string[];
}

export interface GameKey {
  agreedMatchId?: string | null;
  bookingId?: string | null;
}

const PLAYERS = sql<Person[]>`(
  select coalesce(json_agg(${personOf('player.userId')} order by player.seq), '[]')
  from agreed_match_players as player where player.agreed_match_id = agreed_matches.id)`;

const OFFERED_TIMES = sql<OfferedTime[]>`(
  select coalesce(json_agg(json_build_object('start', ${isoText('offer.startsAt')}, 'tickedBy', array(
    select id from unnest(ticked_by) with ordinality as tick (id, turn) join invitations using (id)
    where status = 'pending' order by turn
  )) order by offer.starts_at), '[]')
  from offered_times as offer where offer.agreed_match_id = agreed_matches.id)`;

const idsIn = (keys: GameKey[], field: keyof GameKey) => keys.flatMap((key) => key[field] ?? []);

/** Reads any number of games in two queries, and gives the one for a key. */
export async function loadGames(reading: ClubReading, keys: GameKey[]) {
  const matches = await reading.db
    .selectFrom('agreedMatches')
    .select([
      'id',
      'format',
      'startsAt',
      'bookingId',
      PLAYERS.as('players'),
      OFFERED_TIMES.as('offeredTimes'),
    ])
    .where('clubId', '=', reading.club.id)
    .where(
      sql<boolean>`(id = any(${idsIn(keys, 'agreedMatchId')}::uuid[])
        or booking_id = any(${idsIn(keys, 'bookingId')}::uuid[]))`,
    )
    .execute();
  const bookingIds = idsIn([...keys, ...matches], 'bookingId');
  const bookings = bookingIds.length > 0 ? await bookingsById(reading, bookingIds).execute() : [];

  return ({ agreedMatchId, bookingId }: GameKey): Game => {
    const match = matches.find((row) =>
      agreedMatchId ? row.id === agreedMatchId : row.bookingId === bookingId,
    );
    const booking = bookings.find(({ id }) => id === (match ? match.bookingId : bookingId));
    const agreed = { agreedMatchId: match?.id ?? null, format: match?.format ?? null };
    if (booking) {
      const players = [booking.owner, ...booking.players];
      return { ...agreed, booking, start: booking.start, players, offeredTimes: [] };
    }
    if (!match) throw notFound();
    const { players, offeredTimes, startsAt } = match;
    const next = offeredTimes.find(({ start }) => !hasPassed(start, reading.now));
    return { ...agreed, booking: null, start: next?.start ?? startsAt, players, offeredTimes };
  };
}

export const findGame = async (reading: ClubReading, key: GameKey) => (await loadGames(reading, [key]))(key);

export const keyOf = ({ agreedMatchId, booking }: Game) => ({
  agreedMatchId,
  bookingId: booking?.id ?? null,
});

export const playerIdsOf = ({ players }: Game) => players.map(({ id }) => id);

/** Condition on an invitation: it is to this game. */
export const isTo = ({ agreedMatchId, booking }: Game) =>
  agreedMatchId
    ? sql<boolean>`agreed_match_id = ${agreedMatchId}`
    : sql<boolean>`booking_id = ${booking?.id}`;

/** Subquery of the ids of the matches that a member plays in, in any club. */
export const matchesOf = (userId: string) => sql<string>`(
  select agreed_match_id from agreed_match_players where user_id = ${userId}
  union all
  select agreed_matches.id from agreed_matches join reservations on reservations.id = booking_id
  where status = 'confirmed' and owner_id = ${userId}
  union all
  select agreed_matches.id from agreed_matches join reservations on reservations.id = booking_id
    join booking_players using (booking_id)
  where status = 'confirmed' and user_id = ${userId})`;

export const isCalledOff = ({ booking, players }: Game) =>
  booking?.status === 'cancelled' || players.length === 0;

/** Refuses unless the game is still to be played, and the member is one of its players. */
export function requireOwnComingGame(game: Game, { userId, now }: { userId: string; now: Date }) {
  if (!playerIdsOf(game).includes(userId)) throw refusal('forbidden');
  if (game.booking?.status === 'cancelled') throw refusal('booking_cancelled');
  if (hasPassed(game.start, now)) throw refusal(game.booking ? 'booking_started' : 'invitation_expired');
  return game;
}

/** What a notice says about a game. */
export const referencesOf = ({ agreedMatchId, booking, start }: Game, actorId?: string) => ({
  agreedMatchId: agreedMatchId ?? undefined,
  bookingId: booking?.id,
  courtId: booking?.courtId,
  start,
  actorId,
});
