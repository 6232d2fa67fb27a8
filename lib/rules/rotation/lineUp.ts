import type { Problem } from '@/types/errors';
import { MAX_ROTATION_COURTS, type Occasion, ROTATION_PLAYERS, type RotationPlayer } from '@/types/rotations';

import { hasPassed, minutesAfter } from '../ranges';
import { foldForSearch } from '../search';

/** How long games can be drawn and scores entered, which leaves the next day for what a dead network held back. */
export const HOURS_OPEN = 48;
export const MAX_ROTATIONS_A_DAY = 30;
export const MAX_PASSES = 10;
/** Those who left count too. */
export const MAX_PLAYERS_EVER = 64;
const OFFERED_AROUND_MINUTES = 12 * 60;

export const sizeProblem = (players: number): Problem | null =>
  players < ROTATION_PLAYERS.min || players > ROTATION_PLAYERS.max
    ? { code: 'rotation_size', params: { field: 'players', ...ROTATION_PLAYERS } }
    : null;

export const mostCourtsFor = (players: number) =>
  Math.min(Math.max(1, Math.floor(players / 4)), MAX_ROTATION_COURTS);

/** How long it takes for everyone to partner everyone. */
export function passSize(players: number, courts: number) {
  const games = Math.floor((players * (players - 1)) / 4);
  return { games, rounds: Math.ceil(games / courts) };
}

/** Around its time, an occasion offers to start a rotation. A booking or an agreed match has one at a time. */
export const offersRotation = ({ start, end, eventId, format, rotations }: Occasion, now: Date) =>
  format !== 'singles' &&
  hasPassed(minutesAfter(start, -OFFERED_AROUND_MINUTES), now) &&
  !hasPassed(minutesAfter(end, OFFERED_AROUND_MINUTES), now) &&
  (eventId !== null || rotations.every(({ gamesLeft }) => gamesLeft === 0));

const isSameGuest = (one: string, other: string) =>
  (foldForSearch(one) || one) === (foldForSearch(other) || other);

/** Two guests of one name could not be told apart on the board. */
export function guestsProblem(names: readonly string[]): Problem | null {
  const name = names.find((one, index) => names.slice(0, index).some((other) => isSameGuest(one, other)));
  return name === undefined ? null : { code: 'guest_twice', params: { field: 'guests', name } };
}

interface Wish {
  players?: readonly string[];
  guests?: readonly string[];
  arriving: readonly string[];
  arrivingGuests: readonly string[];
  leaving: readonly string[];
}

type Listed = Pick<RotationPlayer, 'id' | 'displayName' | 'isGuest' | 'presence'>;

/** Who comes and who goes, whether a change names them or gives whole new lists. */
export function comingsAndGoings(listed: readonly Listed[], wish: Wish) {
  const names = [...(wish.guests ?? []), ...wish.arrivingGuests];
  const guestNamed = (name: string) =>
    listed.find((one) => one.isGuest && isSameGuest(one.displayName, name));
  const wanted = new Set([
    ...(wish.players ?? []),
    ...wish.arriving,
    ...names.flatMap((name) => guestNamed(name)?.id ?? []),
  ]);
  const here = listed.filter(({ presence }) => presence === 'in');
  const goes = ({ id, isGuest }: Listed) =>
    wish.leaving.includes(id) || (Boolean(isGuest ? wish.guests : wish.players) && !wanted.has(id));
  return {
    arriving: [...wanted].filter((id) => !here.some((one) => one.id === id)),
    newGuests: names.filter((name) => !guestNamed(name)),
    leaving: here.filter(goes).map(({ id }) => id),
  };
}
