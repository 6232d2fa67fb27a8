export const legal = {
  contact: 'Contact',
  operator: 'To reach whoever runs this server: %{contact}',
  noOperator: 'Whoever runs this server has given no contact. Ask an admin of your club.',
  privacy: {
    stored: {
      title: 'What is stored',
      text: 'Your name, e-mail, level, division, photo, settings and a hash of your password. Your sign-ins, and a fingerprint of the network that you last signed in from, so that strangers cannot lock you out. What you do in a club: your request to join and its note, bookings and their guests’ names, weekly groups, matches, rotations, connections, invitations, teams, registrations, posts and reports. Your phone keeps a copy for offline use until you sign out.',
    },
    seen: {
      title: 'Who sees it',
      text: 'Members of your club see your name, photo, level, division, rating, bookings and matches, and admins can download those as a spreadsheet. Admins see your e-mail only if you share it or they put it on the roster. Guests’ names are seen by the booking’s players and the admins, and are erased 30 days after play; in a rotation, the club sees them. Whoever runs this server can read its database.',
    },
    alerts: {
      title: 'Alerts, mail and calendars',
      text: 'If you turn on alerts, the address that your browser or phone gives for them is kept until you sign out there. Alerts are carried by the maker of your browser or phone (Apple, Google, Mozilla or Microsoft). A browser’s alerts are encrypted so that only your device can read them; a phone app’s alerts pass through Apple or Google, who can see their text. Urgent things that no alert brought you are mailed to your confirmed address, which you can switch off. If you make a calendar link, anyone who has it, your calendar provider too, can see when and where you play; it names nobody else.',
    },
    roster: {
      title: 'If a club has listed you',
      text: 'An admin can put your name, e-mail, level and rating on the club’s roster, to invite you. You get two mails at most. The entry is erased after 90 days unless you join, and otherwise when you leave or delete your account. A fingerprint of your address is kept for 90 days to count those mails, and for good if you refuse them.',
    },
    deletion: {
      title: 'Deleting your account',
      text: 'In Settings you can download your data and delete your account. Deletion erases your profile, sign-ins, inbox, connections, invitations and notes at once, and cancels your future bookings.',
    },
    kept: {
      title: 'What deletion keeps',
      text: 'Matches, past bookings and the admins’ log stay, tied to an id and shown as “Former member”, because other players’ ratings and the club’s history depend on them. People who played with you may still tell that it was you. Your news posts stay unless you choose to remove them.',
    },
    backups: {
      title: 'The server’s files and backups',
      text: 'A server with its own built-in database rewrites its files within a day of a deletion, so that they hold no trace of you. With a separate PostgreSQL server, erased data can stay in its files and logs until whoever runs it has them cleaned. A backup made before the deletion holds your data until they delete it.',
    },
    crashes: {
      title: 'Crash reports',
      text: 'The phone app may send errors and details of the device to Google’s Firebase Crashlytics. The app adds no name, e-mail or account id to them. The web version sends none.',
    },
  },
  terms: {
    account: {
      title: 'Your account',
      text: 'An account is for one person. Keep your password to yourself. You can leave a club or delete your account at any time.',
    },
    conduct: {
      title: 'Fair play',
      text: 'Record true scores, and cancel courts that you won’t use. Abuse and offensive content are not allowed. You can block or report a member, and admins can remove members.',
    },
    service: {
      title: 'Your club',
      text: 'Each club sets its own rules and fees, and is responsible for its courts and events. The app takes no payments, and may at times be unavailable.',
    },
  },
};
