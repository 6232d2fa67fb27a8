import type { NoticeKinds } from './kind';

const ASKS_TO_PLAY = { toggle: 'social', urgent: true, asks: true } as const;

export const socialNotices = {
  'connection.requested': { toggle: 'social', asks: true },
  'connection.accepted': { toggle: 'social' },
  // userId, the reported member.
  'member.reported': { toggle: 'club', asks: true, forAdmins: true, screen: () => '/admin/reports' },
  // To an invitee: invitationId and start, with the game's agreedMatchId and bookingId.
  'invitation.received': {
    ...ASKS_TO_PLAY,
    // With several times on offer, count says how many and end is the last.
    wording: ({ count }) => (count ? 'invitation.timesOffered' : undefined),
    pastAt: ({ start, end }) => end ?? start,
  },
  'invitation.nudged': {
    ...ASKS_TO_PLAY,
    wording: ({ count }) => (count ? 'invitation.nudgedForTimes' : undefined),
    pastAt: ({ start, end }) => end ?? start,
  },
  'invitation.moved': ASKS_TO_PLAY,
  'invitation.timeFixed': ASKS_TO_PLAY,
  'invitation.placeFree': ASKS_TO_PLAY,
  'invitation.timeMissed': { toggle: 'social' },
  'invitation.withdrawn': { toggle: 'social' },
  // To the inviter.
  'invitation.accepted': { toggle: 'social' },
  'invitation.declined': { toggle: 'social' },
  'invitation.standby': { toggle: 'social' },
  'invitation.ticked': { toggle: 'social' },
  // To a match's players.
  'invitation.courtBooked': { toggle: 'social' },
  'agreedMatch.reminder': { toggle: 'bookings', apart: true },
  'agreedMatch.joined': { toggle: 'social' },
  'agreedMatch.left': { toggle: 'social', urgent: true },
  'agreedMatch.timeFixed': { toggle: 'social', urgent: true },
  'agreedMatch.moved': { toggle: 'social', urgent: true },
  // teamId, and actorId when someone acted.
  'team.invited': { toggle: 'social', urgent: true, asks: true, screen: () => '/invitations' },
  'team.joined': { toggle: 'social' },
  'team.removed': {
    toggle: 'social',
    screen: () => '/teams',
    wording: (_about, { team }) => (team ? undefined : 'team.deleted'),
  },
  'team.captained': { toggle: 'social', apart: true },
} satisfies NoticeKinds;
