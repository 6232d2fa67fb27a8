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
  needsAnswer: 'Needs your answer',
  earlier: 'Everything else',
  groups: {
    bookings: 'Booking',
    matches: 'Result',
    events: 'Event',
    club: 'Club',
    social: 'Members',
    invitations: 'Invitation',
  },
  offer: {
    turnOn: 'Turn on alerts',
    turnedOn: 'Alerts are on',
    failed: 'This browser could not be set up for alerts. Try again later',
    notNow: 'Not now',
    booking: 'Get a reminder, and hear at once if this booking is cancelled.',
    invitation: 'Hear at once when they answer, even with the app closed.',
    unreached: 'With the app closed, you would miss an invitation or a cancelled booking.',
    blocked:
      'Notifications are blocked for this site, so reminders and invitations only reach your inbox. You can allow them in the browser’s site settings.',
  },
  homeScreen: {
    intro: 'An iPhone or iPad shows alerts only from an app on its Home Screen.',
    share: 'Tap Share in the browser’s menu',
    add: 'Choose “Add to Home Screen”',
    open: 'Open the new icon, sign in, and turn on alerts',
  },
  reach: {
    title: 'With the app closed',
    topics: 'What you are told',
    on: 'Alerts reach this device',
    off: 'Alerts are off on this device',
    failing: 'The last alert did not reach this device',
    remindersOnly: 'This phone shows reminders. Other alerts come while the app is open',
    unsupported: 'This browser cannot show alerts',
    others: {
      one: 'Alerts reach 1 other device of yours',
      other: 'Alerts reach %{count} other devices of yours',
    },
    email: 'E-mail',
    emailHint: 'Urgent things that no alert brought you go to %{email}',
    unproven: 'Confirm your address to get urgent things by e-mail',
    prove: 'Confirm my address',
    noMail: 'This server sends no e-mail',
    test: 'Send me a test',
    testSent: 'A test is on its way',
  },
  clubReach: {
    title: 'Who hears of urgent news',
    push: 'By alert',
    mail: 'By e-mail',
    unreached: 'Only in the app',
    hint: 'Members turn on alerts, or confirm their address, in Settings.',
    noMail: 'This server sends no e-mail. Whoever runs it can set that up.',
  },
  mail: {
    open: 'Open',
    why: 'You get this because something urgent at %{club} was still unread in the app.',
    stop: 'Stop these e-mails',
    offerTitle: 'Stop these e-mails?',
    offerMessage:
      'Invitations and cancellations will still be in the app, and sign-in codes will still be sent.',
    doneTitle: 'These e-mails are off',
    doneMessage: 'You can turn them on again in the app, under Settings, Notifications.',
  },
  calendar: {
    title: 'Calendar',
    name: 'Beach volleyball',
    noCourt: 'Match, no court yet',
    intro:
      'See your bookings, matches and events in your own calendar. It can take a day to show a change, so it is no alert.',
    start: 'Get my calendar link',
    private: 'Anyone with this link can see when you play.',
    subscribe: 'Subscribe',
    copy: 'Copy link',
    copied: 'Link copied',
    replace: 'New link',
    replaceTitle: 'Make a new link?',
    end: 'End link',
    endTitle: 'End this link?',
    endMessage: 'Calendars that use the present link will stop getting your plans.',
    add: 'Add to calendar',
    cannotOpen: 'The calendar could not be opened',
  },
  urgentNews: {
    label: 'Urgent',
    hint: 'Pinned on Home for %{days} days, and mailed to members whom no alert reaches',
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
};
