import type { NoticeKinds } from './kind';

export const matchNotices = {
  // matchId, and actorId when someone acted. A result to confirm has `end`, when it confirms itself.
  'match.toConfirm': { toggle: 'matches', urgent: true, asks: true },
  'match.recorded': { toggle: 'matches' },
  'match.confirmed': { toggle: 'matches' },
  'match.disputed': { toggle: 'matches' },
  'match.referred': { toggle: 'matches' },
  'match.toRule': { toggle: 'matches', asks: true, forAdmins: true },
  'match.voided': { toggle: 'matches' },
  // rotationId, actorId and start.
  'rotation.toConfirm': { toggle: 'matches', urgent: true, asks: true },
  'rotation.played': { toggle: 'matches' },
  // matchId or rotationId, and start, when it confirms itself.
  'match.reminder': { toggle: 'matches', urgent: true, asks: true },
  'rotation.reminder': { toggle: 'matches', urgent: true, asks: true },
  // bookingId, courtId and start, with `end` for when it stops asking.
  'result.asked': {
    toggle: 'matches',
    asks: true,
    apart: true,
    screen: ({ bookingId }) => `/match/new?bookingId=${bookingId}`,
  },
} satisfies NoticeKinds;
