export const deletion = {
  title: 'Delete account',
  intro: 'Deletion is immediate and final, in all your clubs. Check what happens first.',
  download: 'Download my data',
  downloadHint: 'Keep a copy of your profile, bookings and matches, as a JSON file.',
  account: 'Your account',
  accountErased: 'Your name, e-mail, password, photo, settings, inbox, invitations and notes are erased.',
  accountKept:
    'Matches and past bookings stay under “Former member”, so that other players’ ratings stay right.',
  groups: {
    cancelled: 'Cancelled',
    erased: 'Erased',
    kept: 'Kept',
  },
  listing: 'Your entry in the ranking and the member list',
  counts: {
    joinedSessions: {
      one: 'Your place in 1 session',
      other: 'Your places in %{count} sessions',
    },
    registrations: {
      one: '1 event registration',
      other: '%{count} event registrations',
    },
    teams: {
      one: 'Your place in 1 team',
      other: 'Your places in %{count} teams',
    },
    connections: {
      one: '1 connection',
      other: '%{count} connections',
    },
    matches: {
      one: '1 match',
      other: '%{count} matches',
    },
    posts: {
      one: '1 news post',
      other: '%{count} news posts',
    },
    moreBookings: { one: '1 more booking', other: '%{count} more bookings' },
  },
  closes: 'You are its only member, so the club closes and all its data is erased.',
  successor: 'New admin',
  successorHint: 'You are the last admin, so another member takes over.',
  candidate: '%{name} · %{level}, %{rating} · since %{day}',
  takesOver: '%{name} becomes admin of %{club}.',
  removePosts: 'Remove my posts',
  removePostsHint: 'Otherwise any news that you wrote stays with the club.',
  understood: 'I understand that this cannot be undone',
  question: 'Delete your account?',
  lastWarning: 'The account of %{email} is erased now. Nobody can bring it back.',
  confirm: 'Delete for good',
  deleted: 'Your account has been deleted',
  leave: {
    intro:
      'You keep your account and any other clubs. Your matches stay under your name, and your rating waits for you if you come back.',
    start: 'Leave this club',
    question: 'Leave %{club}?',
    warning: 'Your future bookings are cancelled now. To come back, you have to join again.',
    confirm: 'Leave',
    done: 'You have left %{club}',
  },
  close: {
    intro: 'You keep your account and any other clubs.',
    start: 'Close this club',
    question: 'Close %{club}?',
    warning: 'Its courts, bookings, matches, events and news are erased. This cannot be undone.',
    confirm: 'Close for good',
    done: '%{club} is closed',
  },
  farewell: {
    erased: 'Your details are erased, from the server and from this device.',
    cancelled: {
      one: '1 booking is cancelled, and its court is free again.',
      other: '%{count} bookings are cancelled, and their courts are free again.',
    },
    handedOver: '%{name} now runs %{club}.',
    closed: '%{club} is closed.',
    kept: {
      one: '1 match stays, under “Former member”.',
      other: '%{count} matches stay, under “Former member”.',
    },
    thanks: 'Thanks for playing. You can sign up again with the same address, and start afresh.',
  },
  myData: 'Your data',
};
