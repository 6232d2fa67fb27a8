import type { References } from '../references';

export interface NoticeKind {
  /** The preference that switches it off. Null when it is always told. */
  toggle: 'bookings' | 'matches' | 'events' | 'club' | 'social' | null;
  /** It asks for an answer or changes a plan, so it is mailed when nothing else reached the member. */
  urgent?: boolean;
  /** The screen that it opens, when that is not the one of the thing that it names. */
  screen?: (about: References) => string;
}

export type NoticeKinds = Record<string, NoticeKind>;
