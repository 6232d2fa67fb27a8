/** Input fields that identify a club through the row they name. */
export const TABLES_BY_FIELD = new Map([
  ['bookingId', 'reservations'],
  ['blockId', 'blocks'],
  ['courtId', 'courts'],
  ['matchId', 'matches'],
  ['invitationId', 'invitations'],
  ['agreedMatchId', 'agreedMatches'],
  ['rotationId', 'rotations'],
  ['linkId', 'inviteLinks'],
  ['reportId', 'reports'],
  ['eventId', 'events'],
  ['teamId', 'teams'],
  ['newsId', 'news'],
]);
