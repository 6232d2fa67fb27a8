export const admin = {
  title: 'Admin area',
  waiting: {
    one: '%{count} thing waits for an admin',
    other: '%{count} things wait for an admin',
  },
  tiles: {
    requests: 'Requests',
    disputes: 'Disputes',
    reports: 'Reports',
  },
  sections: {
    waiting: 'Waiting for you',
    play: 'On the sand',
    people: 'People',
    club: 'The club',
  },
  pages: {
    courts: 'Courts',
    hours: 'Hours and booking',
    blocks: 'Blocked times',
    events: 'Events',
    members: 'Members',
    links: 'Invite links',
    news: 'News',
    club: 'Club details',
    audit: 'Audit log',
  },
  members: {
    search: 'Search by name',
    invitedBy: 'Invited by %{name}',
    since: 'Member since %{month}',
    approve: 'Approve',
    approved: '%{name} is now a member',
    noRequests: 'No requests waiting',
    noRequestsHint: 'Players who ask to join show up here.',
    reject: {
      action: 'Reject',
      title: 'Reject %{name}?',
      message: 'They will see that their request was not accepted.',
      done: 'Request rejected',
    },
    promote: {
      action: 'Make admin',
      title: 'Make %{name} an admin?',
      message: 'An admin can change everything in the club, your role included.',
      done: '%{name} is now an admin',
    },
    demote: {
      action: 'Take away admin role',
      title: 'Take the admin role from %{name}?',
      message: 'The membership stays. Only an admin can give the role back.',
      done: '%{name} is no longer an admin',
    },
    remove: {
      action: 'Remove from club',
      title: 'Remove %{name} from the club?',
      message:
        'Their future bookings and registrations are cancelled, and they leave the ladder. Their matches stay.',
      done: '%{name} is no longer a member',
    },
    profile: 'View profile',
  },
  audit: {
    empty: 'Nothing yet',
    emptyHint: 'What admins change is recorded here.',
    actions: {
      member: {
        approved: 'Request approved',
        rejected: 'Request rejected',
        removed: 'Member removed',
        promoted: 'Admin role given',
        demoted: 'Admin role taken away',
      },
      report: {
        closed: 'Report closed',
      },
      club: {
        changed: 'Club settings changed',
      },
      link: {
        revoked: 'Invite link revoked',
      },
      court: {
        added: 'Court added',
        changed: 'Court changed',
        deactivated: 'Court closed',
      },
      block: {
        added: 'Time blocked',
        removed: 'Block removed',
      },
      booking: {
        cancelled: 'Booking cancelled',
      },
      match: {
        confirmed: 'Match confirmed',
        voided: 'Match voided',
      },
      event: {
        created: 'Event created',
        changed: 'Event changed',
        cancelled: 'Event cancelled',
      },
      news: {
        posted: 'News posted',
        changed: 'News edited',
        deleted: 'News deleted',
      },
    },
  },
};
