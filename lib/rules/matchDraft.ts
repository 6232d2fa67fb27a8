import type { Problem } from '@/types/errors';
import type { Match, MatchFormat, SetScore, Side } from '@/types/matches';
import { isFormerMember, type Person } from '@/types/people';

import { clockOf, dayOf, instantAt } from './clubTime';
import { scoreProblem, setProblem, setsSeenFrom, sideOf } from './matchResult';
import { hasPassed, MINUTE_MS, minutesAfter } from './ranges';

export const PLAYED_STEP_MINUTES = 15;

/** A set as typed: either score may still be empty. */
export type TypedSet = Record<keyof SetScore, string>;

export const BLANK_SET: TypedSet = { a: '', b: '' };

/** A result being entered. The recorder is always first on side A, so has no seat here. */
export interface MatchDraft {
  format: MatchFormat;
  seats: Record<OpenSeat, Person | null>;
  sets: TypedSet[];
  /** Club time; null for "just now". */
  played: { day: string; time: string } | null;
}

/** What a result is filled in from. */
export type DraftSource = Partial<
  Record<'bookingId' | 'invitationId' | 'rematchOf' | 'correctionOf', string>
>;

export type OpenSeat = 'partner' | 'opponent' | 'secondOpponent';

const OPEN_SEATS: Record<MatchFormat, Record<Side, OpenSeat[]>> = {
  singles: { A: [], B: ['opponent'] },
  doubles: { A: ['partner'], B: ['opponent', 'secondOpponent'] },
};

export const seatsOnSide = (format: MatchFormat, side: Side) => OPEN_SEATS[format][side];

export const openSeats = (format: MatchFormat) => [...OPEN_SEATS[format].A, ...OPEN_SEATS[format].B];

const playable = (person?: Person) => (person && !isFormerMember(person) ? person : null);

/** Seats the recorder's fellow players in the order partner, opponent, opponent. */
export function draftWith(format: MatchFormat, others: readonly Person[]): MatchDraft {
  const seats: MatchDraft['seats'] = { partner: null, opponent: null, secondOpponent: null };
  openSeats(format).forEach((seat, index) => (seats[seat] = playable(others[index])));
  return { format, seats, sets: [BLANK_SET, BLANK_SET], played: null };
}

/** Everyone by seat, the recorder first; null while a seat is empty. */
export function seatedPlayers({ format, seats }: MatchDraft, recorder: Person) {
  const others = openSeats(format).map((seat) => seats[seat]);
  return others.every((person) => person !== null) ? [recorder, ...others] : null;
}

/** Puts a player in a seat. One who already has a seat trades places, so nobody is there twice. */
export function seatPlayer(seats: MatchDraft['seats'], seat: OpenSeat, person: Person) {
  const former = openSeats('doubles').find((other) => seats[other]?.id === person.id) ?? seat;
  return { ...seats, [former]: seats[seat], [seat]: person };
}

/** The next of the three ways to pair the same four players. */
export const withNextPartner = ({ partner, opponent, secondOpponent }: MatchDraft['seats']) => ({
  partner: opponent,
  opponent: secondOpponent,
  secondOpponent: partner,
});

const isBlank = ({ a, b }: TypedSet) => a === '' && b === '';

export const scoreOf = ({ a, b }: TypedSet): SetScore | null =>
  a === '' || b === '' ? null : { a: Number(a), b: Number(b) };

export function typedSetProblem(set: TypedSet, index: number): Problem | null {
  const score = scoreOf(set);
  return score ? setProblem(score, index) : { code: 'set_incomplete', params: { set: index + 1 } };
}

/** The sets that count: blank ones at the end are left out, though never the first. */
export function enteredSets(sets: readonly TypedSet[]) {
  const lastUsed = sets.map(isBlank).lastIndexOf(false);
  return sets.slice(0, Math.max(lastUsed, 0) + 1);
}

/** The score to send, or its first problem. */
export function readScore(typed: readonly TypedSet[]) {
  const entered = enteredSets(typed);
  const sets = entered.map(scoreOf).filter((score) => score !== null);
  const problem = entered.map(typedSetProblem).find((found) => found !== null) ?? scoreProblem(sets);
  return { sets, problem };
}

/** The club's day and time at an instant, rounded down to a time that the form offers. */
export function playedAround(instant: string | Date, timeZone: string) {
  const step = PLAYED_STEP_MINUTES * MINUTE_MS;
  const rounded = new Date(Math.floor(new Date(instant).getTime() / step) * step);
  return { day: dayOf(rounded, timeZone), time: clockOf(rounded, timeZone) };
}

export const playedAtOf = ({ played }: MatchDraft, timeZone: string) =>
  played ? instantAt(played.day, played.time, timeZone) : undefined;

/** The same sides again, seen from the recorder's. */
export function rematchDraft(match: Match, recorderId: string) {
  const isTeammate = (person: Person) => sideOf(match, person.id) === sideOf(match, recorderId);
  const others = match.players.filter((person) => person.id !== recorderId);
  return draftWith(match.format, [...others.filter(isTeammate), ...others.filter((one) => !isTeammate(one))]);
}

/** A void match as it was recorded, seen from the new recorder's side, for them to put right. */
export function correctionDraft(match: Match, recorderId: string, timeZone: string): MatchDraft {
  const sets = setsSeenFrom(sideOf(match, recorderId) ?? 'A', match.sets);
  return {
    ...rematchDraft(match, recorderId),
    sets: sets.map(({ a, b }) => ({ a: String(a), b: String(b) })),
    played: playedAround(match.playedAt, timeZone),
  };
}

interface Occasion {
  players: readonly Person[];
  start: string;
  format?: MatchFormat | null;
}

/** The players and the time of a booking or an invitation. Two players with no format named played singles. */
export function occasionDraft(
  { players, start, format }: Occasion,
  recorderId: string,
  timeZone: string,
  now: Date,
) {
  const others = players.filter((person) => person.id !== recorderId);
  return {
    ...draftWith(format ?? (others.length === 1 ? 'singles' : 'doubles'), others),
    played: hasPassed(start, now) ? playedAround(start, timeZone) : null,
  };
}

/** A score that was typed over an hour ago was not played "just now", so it takes the time of typing. */
export function resumedDraft(draft: MatchDraft, editedAt: string, timeZone: string, now: Date) {
  const isDated = !draft.played && !draft.sets.every(isBlank) && hasPassed(minutesAfter(editedAt, 60), now);
  return isDated ? { ...draft, played: playedAround(editedAt, timeZone) } : draft;
}
