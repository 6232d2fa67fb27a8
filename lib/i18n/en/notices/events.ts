export const eventNotices = {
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
};
