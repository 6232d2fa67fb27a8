import type { NoticeKinds } from './kind';

export const bookingNotices = {
  // These carry bookingId, courtId and start, and actorId when someone acted.
  'booking.reminder': { toggle: 'bookings', apart: true },
  'booking.cancelled': {
    toggle: 'bookings',
    urgent: true,
    wording: (_, { actor, reason }) => {
      if (actor) return reason ? 'booking.cancelledBecause' : 'booking.cancelledBy';
    },
  },
  // Also end, formerCourtId and formerStart.
  'booking.moved': { toggle: 'bookings', urgent: true },
  // An admin booked for the member. Also count, the number of dates.
  'booking.made': { toggle: 'bookings', urgent: true },
  'session.joined': { toggle: 'bookings' },
  'session.left': { toggle: 'bookings' },
  'session.removed': { toggle: 'bookings', urgent: true },
  'session.openedByConnection': { toggle: 'social' },
  // A member who set a watch asked to be told, whatever their toggles say.
  'session.placeFreed': { toggle: null, urgent: true },
  // courtId and start.
  'slot.freed': {
    toggle: null,
    urgent: true,
    screen: ({ courtId, start }) => `/courts?courtId=${courtId}&start=${start}`,
  },
} satisfies NoticeKinds;
