import type { Db } from '../../platform/database/tables';

/** Deletes the pictures that were uploaded for a post that was never saved. */
export const deleteSparePictures = (db: Db, uploadedBefore: string) =>
  db
    .deleteFrom('images')
    .where('clubId', 'is not', null)
    .where('createdAt', '<', uploadedBefore)
    .where(({ exists, not, selectFrom }) =>
      not(exists(selectFrom('news').select('news.id').whereRef('news.imageId', '=', 'images.id'))),
    )
    .execute();
