export const profile = {
  settings: 'Settings',
  account: 'Account',
  schedule: 'My schedule',
  connections: 'Connections',
  invitations: 'Invitations',
  teams: 'Teams',
  more: 'More',
  switchClub: 'Switch or join a club',
  nameAndLevel: 'Name and level',
  appearance: 'Appearance',
  accent: 'Accent colours',
  accents: {
    sand: 'Sand',
    tide: 'Tide',
    palm: 'Palm',
    coral: 'Coral',
  },
  otherMembers: 'Other members',
  connectionsOnly: 'Invitations from connections only',
  connectionsOnlyHint: 'Others can still ask to connect',
  blocked: 'Blocked members',
  about: 'Your data and the terms',
  notifications: {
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
  password: {
    change: 'Change password',
    set: 'Set a password',
    current: 'Current password',
    currentHint: 'Forgot it? Sign out, then choose “Forgot your password?”.',
    new: 'New password',
    effect: 'Your other devices will be signed out.',
    dropped:
      'Your address is now confirmed. The password set before that was removed and other sign-ins were ended, in case they were not yours. Set a new one, or keep using codes.',
    skip: 'Not now',
    saved: 'Password saved',
  },
  email: {
    title: 'Confirm your e-mail',
    intro: 'Show that %{email} is yours. Your password then stays when you later sign in with a code.',
    confirm: 'Confirm',
    confirmed: 'Your e-mail is confirmed',
  },
};
