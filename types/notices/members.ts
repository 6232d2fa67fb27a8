import type { NoticeKinds } from './kind';

export const memberNotices = {
  // actorId.
  'membership.requested': { toggle: 'club', screen: () => '/admin/members?show=requests' },
  'membership.approved': { toggle: 'club', urgent: true, screen: () => '/' },
  'membership.promoted': { toggle: 'club', urgent: true, screen: () => '/admin' },
} satisfies NoticeKinds;
