import type { AgreedMatch } from '@/types/agreedMatches';
import type { Booking } from '@/types/bookings';
import type { Invitation } from '@/types/invitations';
import type { MatchFormat } from '@/types/matches';
import type { Person } from '@/types/people';
import type { ScheduleEntry } from '@/types/schedule';

import { hasJoined, placesLeft } from './openSessions';
import { hasPassed, minutesAfter, overlaps } from './ranges';

/** How many players a match has room for, besides the inviter. */
export const MATCH_PLACES: Record<MatchFormat, number> = { singles: 1, doubles: 3 };

/** How long a free place is offered to one member on standby before the next is told too. */
export const OFFER_MINUTES = 30;

/** A match's format limits its places, unless its booking's owner opened it to the club or made more room. */
export function freePlaces(game: { booking: Booking | null; format: MatchFormat | null; players: Person[] }) {
  const { booking, format, players } = game;
  const inFormat = format ? MATCH_PLACES[format] + 1 - players.length : Infinity;
  if (!booking) return Math.max(0, inFormat);
  const isWidened = booking.isOpenSession || booking.playersNeeded > MATCH_PLACES.doubles;
  return Math.max(0, Math.min(placesLeft(booking), isWidened ? Infinity : inFormat - booking.guestCount));
}

/** How long a match without a court is taken to last. */
const ASSUMED_MINUTES = 60;

/** The owner invites to anything; a joined player only to an open session. */
export const mayInviteTo = (booking: Booking, userId: string, kind: Invitation['kind']) =>
  booking.owner.id === userId || (kind === 'session' && booking.isOpenSession && hasJoined(booking, userId));

/** An unanswered invitation expires at its start, also on a screen that loaded before then. */
export const statusAt = ({ status, start }: Pick<Invitation, 'status' | 'start'>, now: Date) =>
  status === 'pending' && hasPassed(start, now) ? 'expired' : status;

/** The offered times that an invitee said yes to. */
export const tickedTimes = ({ offeredTimes }: Invitation) =>
  offeredTimes.filter(({ suits }) => suits).map(({ start }) => start);

/** An invitation's status, with the pending ones told apart. */
export function answerOf(invitation: Invitation, now: Date) {
  const status = statusAt(invitation, now);
  if (status !== 'pending') return status;
  if (invitation.standby !== null) return 'standby';
  if (tickedTimes(invitation).length > 0) return 'ticked';
  return invitation.nudged ? 'nudged' : status;
}

const ORDER_OF_ANSWERS = ['standby', 'ticked', 'pending', 'nudged', 'declined'];

/** The invitations of those who are not in a game but may yet be, or said that they can't. Standby is in its order. */
export function notPlaying(invitations: Invitation[], now: Date) {
  const rankOf = (invitation: Invitation) => ORDER_OF_ANSWERS.indexOf(answerOf(invitation, now));
  return invitations
    .filter((one) => rankOf(one) >= 0 && !one.players.some(({ id }) => id === one.to.id))
    .sort((one, other) => rankOf(one) - rankOf(other) || (one.standby ?? 0) - (other.standby ?? 0));
}

/** A match's time, or the times that it has on offer. */
export const timesOf = ({ start, offeredTimes }: Pick<AgreedMatch, 'start' | 'offeredTimes'>) =>
  offeredTimes.length > 0 ? offeredTimes : [start];

/** Whether a match is still to be played, with this member in it. */
export const isComingFor = ({ calledOff, start, players }: AgreedMatch, userId: string, now: Date) =>
  !calledOff && !hasPassed(start, now) && players.some(({ id }) => id === userId);

const playingTime = ({ start, end }: { start: string; end: string | null }) => ({
  start,
  end: end && end > start ? end : minutesAfter(start, ASSUMED_MINUTES),
});

/** The first entry of the invitee's schedule that falls in the invitation's time. */
export const clashWith = (invitation: Invitation, schedule: ScheduleEntry[]) =>
  schedule.find(
    (entry) =>
      entry.id !== invitation.bookingId &&
      entry.id !== invitation.id &&
      overlaps(playingTime(entry), playingTime(invitation)),
  );

const STARTS_OFFERED = 3;

/** The few different starts that are closest to a wanted one, in order of time. */
export function nearestStarts(starts: string[], wanted: string) {
  const distance = (start: string) => Math.abs(Date.parse(start) - Date.parse(wanted));
  return [...new Set(starts)]
    .sort((one, other) => distance(one) - distance(other))
    .slice(0, STARTS_OFFERED)
    .sort();
}

/** Whether an invitation still counts towards its game. */
export const isStanding = ({ status }: Pick<Invitation, 'status'>) =>
  status === 'pending' || status === 'accepted';

/** The invitations to one game. `lead` stands for them all, and is the one that got furthest. */
export interface Occasion {
  key: string;
  lead: Invitation;
  invitations: Invitation[];
}

/** Gathers invitations by game, in the order given. Of several to one invitee, the newest counts. */
export function byOccasion(invitations: Invitation[]): Occasion[] {
  const games = new Map<string, Map<string, Invitation>>();
  for (const invitation of invitations) {
    const key = invitation.agreedMatchId ?? invitation.bookingId ?? invitation.id;
    const invitees = games.get(key) ?? new Map<string, Invitation>();
    const earlier = invitees.get(invitation.to.id);
    if (!earlier || earlier.createdAt <= invitation.createdAt) invitees.set(invitation.to.id, invitation);
    games.set(key, invitees);
  }
  return [...games].flatMap(([key, invitees]) => {
    const latest = [...invitees.values()];
    const lead = latest.find(({ status }) => status === 'accepted') ?? latest.find(isStanding) ?? latest[0];
    return lead ? [{ key, lead, invitations: latest }] : [];
  });
}

/** How long after its start an invitation stays in view, so that its result is one tap away. */
const CURRENT_FOR_MINUTES = 24 * 60;

/** Invitations that start after this instant are current; the rest are earlier. */
export const currentSince = (now: Date) => minutesAfter(now.toISOString(), -CURRENT_FOR_MINUTES);
