export const bookingNotices = {
  booking: {
    reminder: 'Reminder: you play on %{court}, %{when}',
    cancelled: 'The booking on %{court}, %{when}, was cancelled',
    cancelledBy: 'The booking on %{court}, %{when}, was cancelled by %{actor}',
    cancelledBecause: 'The booking on %{court}, %{when}, was cancelled by %{actor}: %{reason}',
    moved:
      '%{actor} changed the booking on %{formerCourt}, %{formerWhen}: it is now on %{court}, %{when}–%{until}',
    made: {
      one: '%{actor} booked %{court} for you, %{when}',
      other: '%{actor} booked %{count} weekly dates for you, the first on %{court}, %{when}',
    },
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
};
