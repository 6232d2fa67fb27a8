import type { NoticeKinds } from './kind';

export const clubNotices = {
  // newsId.
  'news.published': { toggle: 'club' },
} satisfies NoticeKinds;
