export const socialNotices = {
  connection: {
    requested: '%{actor} wants to connect with you',
    accepted: 'You and %{actor} are now connected',
  },
  member: {
    reported: 'A report about %{user} waits for you',
  },
  invitation: {
    received: '%{actor} invited you to play, %{when}',
    accepted: '%{actor} accepted your invitation for %{when}',
    declined: '%{actor} cannot make it, %{when}',
    withdrawn: 'The invitation to play %{when} was withdrawn',
    timesOffered: '%{actor} invited you to play. Tick the times that suit you',
    nudged: '%{actor} is waiting for your answer for %{when}',
    nudgedForTimes: '%{actor} is waiting to hear which times suit you',
    moved: 'The game that you were invited to moved from %{formerWhen} to %{when}',
    timeFixed: 'The match that you were invited to is now set for %{when}',
    placeFree: 'A place is free for you, %{when}',
    timeMissed: 'The match was set for %{when}, and goes ahead without you',
    standby: '%{actor} is on standby for %{when}',
    ticked: '%{actor} ticked the times that suit',
    courtBooked: '%{actor} booked a court for your match, %{when}',
  },
  agreedMatch: {
    reminder: 'Reminder: your match on %{when} has no court yet',
    joined: '%{actor} is in for your match, %{when}',
    left: '%{user} dropped out of your match, %{when}. Ask someone else',
    timeFixed: 'Your match is set for %{when}',
    moved: '%{actor} booked %{court} and moved your match from %{formerWhen} to %{when}',
  },
  team: {
    invited: '%{actor} invited you to the team %{team}',
    joined: '%{actor} joined the team %{team}',
    removed: 'You are no longer in the team %{team}',
    captained: 'You now captain the team %{team}',
    deleted: 'Your team with %{actor} was deleted',
  },
};
