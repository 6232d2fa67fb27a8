import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const newsData = personalData({
  sections: (me) => ({
    news: sql`select club_id, title, body, published_at from news where author_id = ${me} order by seq`,
  }),
  fates: {
    'news.authorId': { fate: 'keep', export: 'news' },
  },
});
