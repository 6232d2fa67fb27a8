import type { NoticeKinds } from './kind';

export const memberNotices = {
  // actorId.
  'membership.requested': {
    toggle: 'club',
    asks: true,
    forAdmins: true,
    screen: () => '/admin/members?show=requests',
  },
  'membership.approved': { toggle: 'club', urgent: true, screen: () => '/' },
  'membership.promoted': { toggle: 'club', urgent: true, forAdmins: true, screen: () => '/admin' },
  'membership.demoted': { toggle: null, urgent: true, screen: () => '/' },
  // These name no admin.
  'membership.rejected': { toggle: null, urgent: true, reachesOutsiders: true, screen: () => '/clubs' },
  'membership.removed': { toggle: null, urgent: true, reachesOutsiders: true, screen: () => '/clubs' },
} satisfies NoticeKinds;
