import type { Names, References } from '../references';

export interface NoticeKind<Wording extends string = `${string}.${string}`> {
  /** The preference that switches it off. Null when it is always told. */
  toggle: 'bookings' | 'matches' | 'events' | 'club' | 'social' | null;
  /** It changes a plan, so it is mailed when nothing else reached the member. Some notices decide by their subject. */
  urgent?: boolean | ((about: References) => boolean);
  /** It waits for an answer, and stands first in the inbox until `markAnswered` or until its subject is past. */
  asks?: boolean;
  /** It keeps a row of its own, where the other notices of one action share one. */
  apart?: boolean;
  /** It also reaches someone who is no longer, or not yet, an active member. */
  reachesOutsiders?: boolean;
  /** It leads to the admin area, so it goes when its reader stops being an admin. */
  forAdmins?: boolean;
  /** From when it is no longer worth an alert or an answer. Without this, its `start`, or else its `end`. */
  pastAt?: (about: References) => string | undefined;
  /** The screen that it opens, when that is not the one of the thing that it names. */
  screen?: (about: References, timeZone: string) => string | undefined;
  /** Picks another text than the kind's own, by its key in the area's notice texts. */
  wording?: (about: References, names: Names) => Wording | undefined;
}

export type NoticeKinds = Record<string, NoticeKind>;
