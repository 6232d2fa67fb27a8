import type { Db } from '../../platform/database/tables';

/** Deletes the pictures that were uploaded for a post that was never saved. A club's logo is not one. */
export const deleteSparePictures = (db: Db, uploadedBefore: string) =>
  db
    .deleteFrom('images')
    .where('clubId', 'is not', null)
    .where('createdAt', '<', uploadedBefore)
    .where(({ exists, not, selectFrom }) =>
      not(exists(selectFrom('news').select('news.id').whereRef('news.imageId', '=', 'images.id'))),
    )
    .where(({ exists, not, selectFrom }) =>
      not(exists(selectFrom('clubs').select('clubs.id').whereRef('clubs.logoId', '=', 'images.id'))),
    )
    .execute();
