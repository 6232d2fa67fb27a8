export const legal = {
  contact: 'Contact',
  operator: 'To reach whoever runs this server: %{contact}',
  noOperator: 'Whoever runs this server has given no contact. Ask an admin of your club.',
  privacy: {
    stored: {
      title: 'What is stored',
      text: 'Your name, e-mail, level, photo, settings and a hash of your password. Your sign-ins and your phones’ notification tokens. What you do in a club: bookings, matches, connections, invitations, teams, registrations, posts and reports. Your phone keeps a copy for offline use until you sign out.',
    },
    seen: {
      title: 'Who sees it',
      text: 'Members of your club see your name, photo, level, rating, bookings and matches. Whoever runs this server can read its database. Mail and push notifications pass through the services that deliver them.',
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
      title: 'Backups',
      text: 'A backup made before you deleted your account still holds your data, until whoever runs this server deletes that backup.',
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
