import { bookingNotices } from './notices/booking';
import { clubNotices } from './notices/club';
import { eventNotices } from './notices/events';
import { matchNotices } from './notices/matches';
import { memberNotices } from './notices/members';
import { socialNotices } from './notices/social';

export const notifications = {
  title: 'Notifications',
  bellUnread: {
    one: 'Notifications, 1 unread',
    other: 'Notifications, %{count} unread',
  },
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  emptyTitle: 'All quiet',
  emptyMessage: 'Invitations, results to confirm and reminders show up here.',
  emptyAction: 'Book a court',
  leftClub: 'You are no longer a member of that club',
  finishFormFirst: 'That is in another club. Save or discard your changes first',
  deleted: '(deleted)',
  settings: {
    title: 'Notifications',
    intro:
      'What you switch off reaches neither your inbox nor your phone. Anything that needs your answer still shows on Home.',
    bookings: {
      label: 'Bookings',
      hint: 'Reminders, cancellations and who joins your sessions',
    },
    matches: {
      label: 'Matches',
      hint: 'Results to confirm, and how they end',
    },
    events: {
      label: 'Events',
      hint: 'Reminders, changes and places off the waitlist',
    },
    club: {
      label: 'Club',
      hint: 'News, join requests and approvals',
    },
    social: {
      label: 'Members',
      hint: 'Connections, invitations and teams',
    },
  },
  types: {
    ...bookingNotices,
    ...clubNotices,
    ...eventNotices,
    ...matchNotices,
    ...memberNotices,
    ...socialNotices,
  },
  andMore: '%{notice} (and %{more} more)',
  versus: '%{one} vs %{other}',
  teamDeleted: 'Your team with %{actor} was deleted',
  deletedTeamWithdrawn: 'Your team was withdrawn from %{event}',
  cancelledBy: 'The booking on %{court}, %{when}, was cancelled by %{actor}',
  cancelledBecause: 'The booking on %{court}, %{when}, was cancelled by %{actor}: %{reason}',
};
