import type { NoticeKinds } from './kind';

export const matchNotices = {
  // matchId, and actorId when someone acted.
  'match.toConfirm': { toggle: 'matches', urgent: true },
  'match.confirmed': { toggle: 'matches' },
  'match.disputed': { toggle: 'matches' },
  'match.toRule': { toggle: 'matches' },
  'match.voided': { toggle: 'matches' },
} satisfies NoticeKinds;
