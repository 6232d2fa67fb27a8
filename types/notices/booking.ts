import type { NoticeKinds } from './kind';

export const bookingNotices = {
  // These carry bookingId, courtId and start, and actorId when someone acted.
  'booking.reminder': { toggle: 'bookings' },
  'booking.cancelled': { toggle: 'bookings', urgent: true },
  'session.joined': { toggle: 'bookings' },
  'session.left': { toggle: 'bookings' },
  'session.removed': { toggle: 'bookings', urgent: true },
  'session.placeFreed': { toggle: 'bookings', urgent: true },
  'session.openedByConnection': { toggle: 'social' },
  // courtId and start.
  'slot.freed': { toggle: 'bookings', urgent: true },
} satisfies NoticeKinds;
