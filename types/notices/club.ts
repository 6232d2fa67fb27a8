import type { NoticeKinds } from './kind';

export const clubNotices = {
  // newsId and actorId; urgent and end too when it is pinned.
  'news.published': {
    toggle: 'club',
    urgent: ({ urgent }) => urgent === true,
    wording: ({ urgent }) => (urgent ? 'news.urgent' : undefined),
  },
  'alert.test': { toggle: null, urgent: true, screen: () => '/settings/notifications' },
} satisfies NoticeKinds;
