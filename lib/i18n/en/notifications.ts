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
  types: {
    booking: {
      reminder: 'Reminder: you play on %{court}, %{when}',
      cancelled: 'The booking on %{court}, %{when}, was cancelled',
    },
    session: {
      joined: '%{actor} joined the session on %{court}, %{when}',
      left: '%{actor} left the session on %{court}, %{when}',
      removed: 'You were taken off the session on %{court}, %{when}',
      placeFreed: 'A place is free in the session on %{court}, %{when}',
      openedByConnection: '%{actor} is looking for players on %{court}, %{when}',
    },
    slot: {
      freed: '%{court} is free again, %{when}',
    },
    match: {
      toConfirm: '%{actor} recorded a match against you. Is the score right?',
      confirmed: 'Your match is confirmed. See how your rating moved',
      disputed: '%{actor} disputed your match. An admin will decide',
      toRule: 'A disputed match waits for your ruling',
      voided: 'One of your matches is void and does not count',
    },
    event: {
      reminder: 'Reminder: %{event} starts %{when}',
      changed: '%{event} has changed. Check the details',
      cancelled: '%{event}, %{when}, was cancelled',
      promoted: 'A place came free: you are in for %{event}',
      teamRegistered: 'Your team %{team} is entered for %{event}',
      teamWithdrawn: 'Your team %{team} was withdrawn from %{event}',
    },
    team: {
      invited: '%{actor} invited you to the team %{team}',
      joined: '%{actor} joined the team %{team}',
      removed: 'You are no longer in the team %{team}',
      captained: 'You now captain the team %{team}',
    },
    membership: {
      requested: '%{actor} asks to join %{club}',
      approved: 'Welcome to %{club}! Your request was approved',
      promoted: 'You are now an admin of %{club}',
    },
    connection: {
      requested: '%{actor} wants to connect with you',
      accepted: 'You and %{actor} are now connected',
    },
    member: {
      reported: 'A report about %{user} waits for you',
    },
    news: {
      published: 'Club news: %{news}',
    },
    invitation: {
      received: '%{actor} invited you to play, %{when}',
      accepted: '%{actor} accepted your invitation for %{when}',
      declined: '%{actor} cannot make it, %{when}',
      withdrawn: 'The invitation to play %{when} was withdrawn',
      courtBooked: '%{actor} booked a court for your match, %{when}',
    },
  },
  teamDeleted: 'Your team with %{actor} was deleted',
  deletedTeamWithdrawn: 'Your team was withdrawn from %{event}',
  cancelledBy: 'The booking on %{court}, %{when}, was cancelled by %{actor}',
  cancelledBecause: 'The booking on %{court}, %{when}, was cancelled by %{actor}: %{reason}',
};
