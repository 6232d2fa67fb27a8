import type { Problem } from '@/types/errors';
import type { Match, MatchFormat, SetScore, Side } from '@/types/matches';
import type { OccasionKey } from '@/types/occasions';
import type { Person } from '@/types/people';
import type { Occasion } from '@/types/rotations';

import { clockOf, dayOf, instantAt } from './clubTime';
import { scoreProblem, setProblem, setsSeenFrom, sideOf } from './matchResult';
import { hasPassed, MINUTE_MS, minutesAfter } from './ranges';

export const PLAYED_STEP_MINUTES = 15;
const RECENT_MINUTES = 6 * 60;

/** A set as typed: either score may still be empty. */
export type TypedSet = Record<keyof SetScore, string>;

export const BLANK_SET: TypedSet = { a: '', b: '' };

/** A result being entered. The recorder is first on side A and has no seat here, unless it is `forOthers`. */
export interface MatchDraft {
  format: MatchFormat;
  forOthers?: boolean;
  seats: Partial<Record<OpenSeat, Person | null>>;
  sets: TypedSet[];
  /** Club time; null for "just now". */
  played: { day: string; time: string } | null;
}

/** What a result is filled in from. */
export type DraftSource = OccasionKey & Partial<Record<'rematchOf' | 'nextGameOf' | 'correctionOf', string>>;

export type OpenSeat = 'first' | 'partner' | 'opponent' | 'secondOpponent';

const SEATS: Record<MatchFormat, Record<Side, OpenSeat[]>> = {
  singles: { A: ['first'], B: ['opponent'] },
  doubles: { A: ['first', 'partner'], B: ['opponent', 'secondOpponent'] },
};

type Shape = Pick<MatchDraft, 'format' | 'forOthers'>;

export const seatsOnSide = ({ format, forOthers }: Shape, side: Side) =>
  SEATS[format][side].filter((seat) => forOthers || seat !== 'first');

export const openSeats = (shape: Shape) => [...seatsOnSide(shape, 'A'), ...seatsOnSide(shape, 'B')];

/** Fills the open seats in order. */
export const draftWith = (shape: Shape, people: readonly Person[]): MatchDraft => ({
  format: shape.format,
  forOthers: shape.forOthers,
  seats: Object.fromEntries(openSeats(shape).map((seat, index) => [seat, people[index] ?? null])),
  sets: [BLANK_SET, BLANK_SET],
  played: null,
});

/** Empties the seats of those who can no longer be picked. */
export const withOnly = (draft: MatchDraft, canPlay: (person: Person) => boolean): MatchDraft => ({
  ...draft,
  seats: Object.fromEntries(Object.entries(draft.seats).filter(([, person]) => person && canPlay(person))),
});

/** Everyone by seat; null while a seat is empty. */
export function seatedPlayers(draft: MatchDraft, recorder: Person) {
  const seated = openSeats(draft).map((seat) => draft.seats[seat] ?? null);
  if (!seated.every((person) => person !== null)) return null;
  return draft.forOthers ? seated : [recorder, ...seated];
}

/** Puts a player in a seat. One who already has a seat trades places, so nobody is there twice. */
export function seatPlayer(seats: MatchDraft['seats'], seat: OpenSeat, person: Person) {
  const former =
    openSeats({ format: 'doubles', forOthers: true }).find((other) => seats[other]?.id === person.id) ?? seat;
  return { ...seats, [former]: seats[seat], [seat]: person };
}

/** The next of the three ways to pair the same four players. */
export const withNextPartner = ({ first, partner, opponent, secondOpponent }: MatchDraft['seats']) => ({
  first,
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

export const typedOf = ({ a, b }: SetScore): TypedSet => ({ a: String(a), b: String(b) });

/** The first set with no score yet, which may be one past the last. */
export const nextSetIndex = (sets: readonly TypedSet[]) =>
  [...sets, BLANK_SET].findIndex((set) => !scoreOf(set));

/** The same sides again, seen from the recorder's if they played. */
export function rematchDraft(match: Match, recorderId: string) {
  const ownSide = sideOf(match, recorderId);
  const isFirstSide = (person: Person) => sideOf(match, person.id) === (ownSide ?? 'A');
  const others = match.players.filter((person) => person.id !== recorderId);
  return draftWith({ format: match.format, forOthers: !ownSide }, [
    ...others.filter(isFirstSide),
    ...others.filter((person) => !isFirstSide(person)),
  ]);
}

/** The same four with their partners changed, dated like the game before unless that was "just now". */
export function nextGameDraft(match: Match, recorderId: string, timeZone: string): MatchDraft {
  const rematch = rematchDraft(match, recorderId);
  return {
    ...rematch,
    seats: match.format === 'doubles' ? withNextPartner(rematch.seats) : rematch.seats,
    played: match.playedAt === match.recordedAt ? null : playedAround(match.playedAt, timeZone),
  };
}

/** A void match as it was recorded, seen from the new recorder's side, for them to put right. */
export const correctionDraft = (match: Match, recorderId: string, timeZone: string): MatchDraft => ({
  ...rematchDraft(match, recorderId),
  sets: setsSeenFrom(sideOf(match, recorderId) ?? 'A', match.sets).map(typedOf),
  played: playedAround(match.playedAt, timeZone),
});

/** The players and the time of a booking or an agreed match. Two players with no format named played singles. */
export function occasionDraft(
  occasion: Occasion,
  recorderId: string,
  timeZone: string,
  now: Date,
): MatchDraft {
  const { players, start, eventId, mayRecord } = occasion;
  const others = players.filter((person) => person.id !== recorderId);
  const format = occasion.format ?? (players.length === 2 && !eventId ? 'singles' : 'doubles');
  const forOthers = mayRecord && others.length === players.length;
  return {
    // An event's list does not say who met whom.
    ...draftWith({ format, forOthers }, eventId ? [] : others),
    played: hasPassed(start, now) ? playedAround(start, timeZone) : null,
  };
}

/** Whether what was entered then still belongs to today's play. */
export const isRecent = (enteredAt: string, now: Date) =>
  !hasPassed(minutesAfter(enteredAt, RECENT_MINUTES), now);

/** A score that was typed over an hour ago was not played "just now", so it takes the time of typing. */
export function resumedDraft(draft: MatchDraft, editedAt: string, timeZone: string, now: Date) {
  const isDated = !draft.played && !draft.sets.every(isBlank) && hasPassed(minutesAfter(editedAt, 60), now);
  return isDated ? { ...draft, played: playedAround(editedAt, timeZone) } : draft;
}
