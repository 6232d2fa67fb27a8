import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const imagesData = personalData({
  sections: (me) => ({
    photos: sql`select replace(encode(bytes, 'base64'), E'\n', '') as base64, created_at
    from images where user_id = ${me}`,
  }),
  fates: {
    'images.userId': { fate: 'erase', export: 'photos' },
  },
});
