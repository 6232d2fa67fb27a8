export const eventNotices = {
  event: {
    reminder: 'Reminder: %{event} starts %{when}',
    changed: '%{event} has changed. Check the details',
    cancelled: '%{event}, %{when}, was cancelled',
    promoted: 'A place came free: you are in for %{event}',
    teamRegistered: 'Your team %{team} is entered for %{event}',
    teamWithdrawn: 'Your team %{team} was withdrawn from %{event}',
    published: 'New: %{event}, %{when}',
    moved: '%{event} has moved from %{formerWhen} to %{when}',
    added: '%{actor} put you on the list for %{event}, %{when}',
    addedToWaitlist: '%{actor} put you on the waitlist for %{event}, %{when}',
    removed: '%{actor} took you off the list for %{event}, %{when}',
    teamWaitlisted: 'Your team %{team} is on the waitlist for %{event}',
    formerTeamWithdrawn: 'Your team was withdrawn from %{event}',
  },
  courts: {
    closed: 'The outdoor courts are closed for the weather during %{event}, %{when}',
    reopened: 'The courts are open again. You can book %{when} once more',
    reopenedForEvent: 'The courts are open again for %{event}, %{when}',
  },
};
