import type { ParsedInputOf } from '@/types/endpoint';
import type { PageInput } from '@/types/fields';
import type { newsEndpoints, NewsFields } from '@/types/news';

import type { ClubChange, ClubReading, MemberChange } from '../../platform/context';
import { paginate } from '../../platform/paging';
import { imageUrlOf, personOf } from '../../platform/people';
import { notFound, refusal } from '../../platform/refusal';
import { announce } from '../../platform/transactions';
import { audit } from '../audit';
import { notify } from '../notifications';

const postsOfClub = ({ db, club }: ClubReading) =>
  db
    .selectFrom('news')
    .select(['id', 'title', 'body', 'imageId', 'publishedAt'])
    .select([imageUrlOf('news.imageId').as('imageUrl'), personOf('news.authorId').as('author')])
    .where('clubId', '=', club.id);

export const listNews = (reading: ClubReading, page: PageInput) =>
  paginate(postsOfClub(reading), page, { by: ['news.seq'], direction: 'desc' });

export const readNews = (reading: ClubReading, { newsId }: { newsId: string }) =>
  postsOfClub(reading).where('id', '=', newsId).executeTakeFirstOrThrow(notFound);

/** The picture must be this club's, and no other post's, since it is deleted with its post. */
const requireSparePicture = ({ db, club }: ClubChange, imageId: string) =>
  db
    .selectFrom('images')
    .leftJoin('news', 'news.imageId', 'images.id')
    .select('images.id')
    .where('images.id', '=', imageId)
    .where('images.clubId', '=', club.id)
    .where('news.id', 'is', null)
    .executeTakeFirstOrThrow(() => refusal('news_picture_gone', { field: 'imageId' }));

async function deletePictures({ db }: ClubChange, posts: { imageId: string | null }[]) {
  const imageIds = posts.flatMap(({ imageId }) => imageId ?? []);
  if (imageIds.length > 0) await db.deleteFrom('images').where('id', 'in', imageIds).execute();
}

export async function postNews(change: MemberChange, fields: NewsFields) {
  const { db, club, userId, nowIso } = change;
  if (fields.imageId) await requireSparePicture(change, fields.imageId);
  const { id: newsId } = await db
    .insertInto('news')
    .values({ ...fields, clubId: club.id, authorId: userId, publishedAt: nowIso })
    .returning('id')
    .executeTakeFirstOrThrow();
  await notify(change, 'everyone', 'news.published', { newsId, actorId: userId });
  await audit(change, 'news.posted', { newsId });
  announce(change, ['news']);
  return readNews(change, { newsId });
}

export async function editNews(change: MemberChange, input: ParsedInputOf<typeof newsEndpoints.edit>) {
  const before = await readNews(change, input);
  const { newsId, title = before.title, body = before.body, imageId = before.imageId } = input;
  if (imageId !== before.imageId) {
    if (imageId) await requireSparePicture(change, imageId);
    await deletePictures(change, [before]);
  }
  await change.db.updateTable('news').set({ title, body, imageId }).where('id', '=', newsId).execute();
  await audit(change, 'news.changed', { newsId });
  announce(change, ['news']);
  return readNews(change, input);
}

async function deletePosts(change: ClubChange, column: 'id' | 'authorId', value: string) {
  const deleted = await change.db
    .deleteFrom('news')
    .where('clubId', '=', change.club.id)
    .where(column, '=', value)
    .returning('imageId')
    .execute();
  await deletePictures(change, deleted);
  announce(change, ['news']);
}

export async function deleteNews(change: MemberChange, { newsId }: { newsId: string }) {
  await deletePosts(change, 'id', newsId);
  await audit(change, 'news.deleted', { newsId });
  return {};
}

/** Deletes an author's posts in this club, with their pictures. */
export const removeNewsBy = (change: ClubChange, authorId: string) =>
  deletePosts(change, 'authorId', authorId);
