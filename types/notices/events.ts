import { dayOf } from '@/lib/rules/clubTime';

import type { NoticeKinds } from './kind';

export const eventNotices = {
  // eventId and start; teamId too for a team's entry.
  'event.published': { toggle: 'events' },
  'event.reminder': { toggle: 'events', apart: true },
  'event.changed': {
    toggle: 'events',
    urgent: ({ formerStart }) => formerStart !== undefined,
    wording: ({ formerStart }) => (formerStart ? 'event.moved' : undefined),
  },
  'event.cancelled': { toggle: 'events', urgent: true },
  'event.promoted': { toggle: 'events', urgent: true, apart: true },
  'event.added': { toggle: 'events' },
  'event.addedToWaitlist': { toggle: 'events' },
  'event.removed': { toggle: 'events', urgent: true },
  'event.teamRegistered': { toggle: 'events' },
  'event.teamWaitlisted': { toggle: 'events' },
  'event.teamWithdrawn': {
    toggle: 'events',
    urgent: true,
    wording: (_, { team }) => (team ? undefined : 'event.formerTeamWithdrawn'),
  },
  // The start of the member's game, and eventId when that is an event.
  'courts.closed': { toggle: 'events', urgent: true },
  'courts.reopened': {
    toggle: 'bookings',
    urgent: true,
    screen: ({ eventId, start }, timeZone) =>
      eventId || !start ? undefined : `/courts?date=${dayOf(start, timeZone)}`,
    wording: ({ eventId }) => (eventId ? 'courts.reopenedForEvent' : undefined),
  },
} satisfies NoticeKinds;
