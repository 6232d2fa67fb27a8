import type { clubNotices as english } from '../../en/notices/club';

export const clubNotices: typeof english = {
  news: {
    published: 'Noticias del club: %{news}',
  },
};
