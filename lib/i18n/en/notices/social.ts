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
    courtBooked: '%{actor} booked a court for your match, %{when}',
  },
};
