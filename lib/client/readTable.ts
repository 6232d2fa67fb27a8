import type { Topic } from '@/types/topics';

/**
 * Any read goes stale when something that it names or shows changes, or when an instant in it passes.
 * A rule adds what that cannot tell: the changes that may bring something new into it.
 */
export interface ReadRule {
  /** Every change on these topics. */
  any?: Topic[];
  /** Those that concern the reader, or the member that the read names. */
  own?: Topic[];
  /** Topics that it does not show, though it may name the same ids, or that events patch into it. */
  ignores?: (Topic | 'clock')[];
}

const PLANS: Topic[] = [
  'bookings',
  'invitations',
  'agreedMatches',
  'events',
  'teams',
  'matches',
  'rotations',
];
const NO_RATINGS: ReadRule['ignores'] = ['ratings'];
/** The grid and the ladder are on many phones at once, and name many members. */
const WIDELY_SHOWN: ReadRule['ignores'] = ['ratings', 'bookings', 'clock'];

/** Every read, by its path. A test holds the table to the server's routes. */
export const readTable: Record<string, ReadRule> = {
  '/me': { any: ['me'], ignores: NO_RATINGS },
  '/me/departure': { any: ['me', 'members', 'connections', 'teams', 'news'], own: PLANS },
  '/me/export': {},
  '/home': {},
  // Of a change in another club, a phone hears only the notice.
  '/me/reminders': { any: ['me', 'notifications'], own: PLANS, ignores: NO_RATINGS },
  '/me/writes/:key': {},
  '/me/reach': { any: ['me'] },
  '/me/calendar': { any: ['me'] },
  '/push/key': {},
  '/unsubscribe/:token': {},
  '/calendar/:token/plans.ics': {},
  '/operator': {},
  '/time-zones': {},
  '/logos/:imageId': {},
  '/images/:imageId': {},
  '/notifications': { any: ['notifications'], ignores: NO_RATINGS },
  '/notifications/unread': { any: ['notifications'], ignores: NO_RATINGS },

  '/clubs': {},
  '/clubs/:clubId': { ignores: NO_RATINGS },
  '/members': { any: ['members', 'people', 'connections', 'ratings'], own: ['bookings', 'matches'] },
  '/members/:userId': { any: ['connections'], own: ['bookings', 'matches'] },
  '/admin/waiting': { any: ['members', 'matches', 'reports'] },
  '/admin/reach': { any: ['members'] },
  '/roster': { any: ['roster', 'members'] },
  '/roster/progress': { any: ['roster', 'members'] },
  '/roster-links/:token': {},
  '/roster-refusals/:token': {},
  '/me/roster-offers': { any: ['me'] },
  '/usage': { any: ['bookings', 'matches', 'members', 'blocks', 'events'] },
  '/exports/members.csv': {},
  '/exports/bookings.csv': {},
  '/exports/matches.csv': {},
  '/audit': { any: ['audit'], ignores: NO_RATINGS },

  '/courts': { ignores: NO_RATINGS },
  '/courts/availability': { any: ['grid'], ignores: [...WIDELY_SHOWN, 'members', 'blocks', 'events'] },
  '/courts/next-free': { any: ['grid', 'blocks', 'bookings'] },
  '/closures': { any: ['blocks'] },
  '/blocks': { any: ['blocks'] },
  '/blocks/series': { any: ['blocks'] },
  '/bookings/:bookingId': { any: ['connections'], own: ['invitations', 'agreedMatches'] },
  '/bookings/held': { own: ['bookings'], ignores: NO_RATINGS },
  '/bookings/:bookingId/series': { any: ['bookings', 'blocks'] },
  '/bookings/preview': { any: ['bookings', 'blocks', 'grid'] },
  '/bookings/:bookingId/preview': { any: ['bookings', 'blocks', 'grid'] },
  '/bookings/:bookingId/calendar': {},
  '/open-sessions': { any: ['sessions', 'connections'] },
  '/watches': { any: ['watches'], ignores: NO_RATINGS },
  '/schedule': { own: PLANS, ignores: NO_RATINGS },

  '/matches': { any: ['matches'], ignores: NO_RATINGS },
  '/matches/to-confirm': { own: ['matches'] },
  '/matches/:matchId': { any: ['members'] },
  '/matches/:matchId/void-preview': { any: ['matches'] },
  '/occasion': { any: ['rotations', 'members'], ignores: NO_RATINGS },
  '/rotations/under-way': { own: ['rotations'], ignores: NO_RATINGS },
  '/rotations/:rotationId': { any: ['members'] },
  '/ranking/leaders': { any: ['ranking', 'ratings', 'members', 'people'] },
  '/ranking': { any: ['ranking', 'members'], ignores: WIDELY_SHOWN },
  '/ranking/:userId': { any: ['ranking', 'ratings', 'members'], own: ['matches'] },

  '/connections': { any: ['connections'] },
  '/connections/ids': { any: ['connections'], ignores: NO_RATINGS },
  '/connections/suggestions': {
    any: ['connections', 'members', 'people', 'ratings'],
    own: ['bookings', 'matches'],
  },
  '/blocked-members': { any: ['connections'], ignores: NO_RATINGS },
  '/reports': { any: ['reports', 'members'] },
  '/invitations': { any: ['invitations', 'connections', 'matches'], own: ['bookings'], ignores: NO_RATINGS },
  '/invitations/:invitationId': { any: ['invitations', 'connections', 'matches'], own: ['bookings'] },
  '/agreed-matches': { own: PLANS, ignores: NO_RATINGS },
  '/agreed-matches/:agreedMatchId': { any: ['invitations', 'connections', 'matches'] },
  '/usual-people': { any: ['connections', 'members', 'people', 'teams'], own: ['bookings'] },
  '/invite-links': { any: ['inviteLinks', 'members'] },
  '/join/:token': { any: ['inviteLinks'] },

  '/events': { any: ['events'], ignores: NO_RATINGS },
  '/events/:eventId': {},
  '/teams': { own: ['teams'], any: ['events'], ignores: NO_RATINGS },
  '/teams/:teamId': { any: ['events'] },
  '/news': { any: ['news'], ignores: NO_RATINGS },
  '/news/:newsId': { ignores: NO_RATINGS },
};
