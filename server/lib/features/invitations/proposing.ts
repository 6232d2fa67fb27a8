import { dayOf, daysBetween } from '@/lib/rules/clubTime';
import { mayInviteTo } from '@/lib/rules/invitations';
import { hasPassed } from '@/lib/rules/ranges';
import type { OccasionInput } from '@/types/invitations';
import type { MatchFormat } from '@/types/matches';

import { matchesAt } from './agreedMatchRows';
import { giveCourt } from './bookingLinks';
import { findGame, type Game, requireOwnComingGame } from './games';
import { addPlayers } from './lineUp';
import { pendingTo } from './status';
import type { MemberChange } from '../../platform/context';
import { refusal } from '../../platform/refusal';

async function createMatch(change: MemberChange, format: MatchFormat, startsAt: string, bookingId?: string) {
  const { id } = await change.db
    .insertInto('agreedMatches')
    .values({ clubId: change.club.id, format, startsAt, bookingId, createdAt: change.nowIso })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** The caller's match for just these times, in this format, which a further invitation adds to. */
async function findOwnMatch(change: MemberChange, starts: string[], format?: MatchFormat) {
  const timesOf = (game: Game) => (game.offeredTimes.length > 0 ? game.offeredTimes : [game]);
  const isForThem = (game: Game) => String(timesOf(game).map(({ start }) => start)) === String(starts);
  const matches = (await matchesAt(change, starts.at(-1) ?? '')).filter(isForThem);
  const match = matches.sort((one, other) => other.players.length - one.players.length)[0];
  if (!match || !format || match.format === format) return match;

  const isInUse = match.booking || match.players.length > 1 || (await pendingTo(change, match)).length > 0;
  if (isInUse) throw refusal('invitation_other_format', { field: 'format' });
  await change.db
    .updateTable('agreedMatches')
    .set({ format })
    .where('id', '=', match.agreedMatchId)
    .execute();
  return { ...match, format };
}

async function gameAtTimes(change: MemberChange, starts: string[], field: string, format?: MatchFormat) {
  const { db, club, userId, now } = change;
  const [first = '', last = ''] = [starts[0], starts.at(-1)];
  if (hasPassed(first, now)) throw refusal('invitation_in_past', { field });
  if (daysBetween(dayOf(now, club.timeZone), dayOf(last, club.timeZone)) > club.bookAheadDays)
    throw refusal('invitation_too_far', { field, days: club.bookAheadDays });
  const existing = await findOwnMatch(change, starts, format);
  if (existing) return existing;

  const agreedMatchId = await createMatch(change, format ?? 'doubles', last);
  await addPlayers(change, agreedMatchId, [userId]);
  if (starts.length > 1) {
    const offers = starts.map((startsAt) => ({ agreedMatchId, startsAt, clubId: club.id }));
    await db.insertInto('offeredTimes').values(offers).execute();
  }
  return findGame(change, { agreedMatchId });
}

async function gameOnBooking(change: MemberChange, bookingId: string, { kind, format }: OccasionInput) {
  const game = requireOwnComingGame(await findGame(change, { bookingId }), change);
  const { booking, agreedMatchId } = game;
  if (agreedMatchId || !booking) return game;
  if (!mayInviteTo(booking, change.userId, kind)) throw refusal('forbidden');
  if (kind === 'session') return game;

  const proposed = await findOwnMatch(change, [booking.start], format);
  if (proposed && !proposed.booking) return giveCourt(change, proposed, booking);
  const createdId = await createMatch(change, format ?? 'doubles', booking.start, bookingId);
  await change.db
    .updateTable('invitations')
    .set({ agreedMatchId: createdId })
    .where('bookingId', '=', bookingId)
    .execute();
  return findGame(change, { bookingId });
}

/** The game that the caller invites to. A first match invitation makes the match. */
export async function gameFor(change: MemberChange, occasion: OccasionInput) {
  const { kind, agreedMatchId, bookingId, proposedAt, proposedTimes, format } = occasion;
  if (kind === 'session' && !bookingId) throw refusal('invitation_needs_booking', { field: 'bookingId' });
  if ([agreedMatchId, bookingId, proposedAt, proposedTimes].filter(Boolean).length !== 1)
    throw refusal('invitation_needs_time', { field: 'bookingId' });

  if (bookingId) return gameOnBooking(change, bookingId, occasion);
  if (proposedAt) return gameAtTimes(change, [proposedAt], 'proposedAt', format);
  if (proposedTimes) return gameAtTimes(change, [...new Set(proposedTimes)].sort(), 'proposedTimes', format);
  return requireOwnComingGame(await findGame(change, { agreedMatchId }), change);
}
