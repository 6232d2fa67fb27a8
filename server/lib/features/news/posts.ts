import { sql } from 'kysely';

import { minutesAfter } from '@/lib/rules/ranges';
import type { ParsedInputOf } from '@/types/endpoint';
import type { newsEndpoints } from '@/types/endpoints/news';
import { type NewsFields, type NewsPost, PINNED_DAYS } from '@/types/news';

import type { ClubChange, ClubReading, MemberChange } from '../../platform/context';
import { paginate } from '../../platform/paging';
import { imageUrlOf, personOf } from '../../platform/people';
import { notFound, refusal } from '../../platform/refusal';
import { audit, auditEdit } from '../audit';
import { dropNewsNotices, notify } from '../notifications';

const postsOfClub = ({ db, club, nowIso }: ClubReading) =>
  db
    .selectFrom('news')
    .select(['id', 'title', 'body', 'imageId', 'publishedAt', 'pinnedUntil as expiresAt'])
    .select(sql<boolean>`coalesce(pinned_until > ${nowIso}, false)`.as('urgent'))
    .select([imageUrlOf('news.imageId').as('imageUrl'), personOf('news.authorId').as('author')])
    .where('clubId', '=', club.id);

export const listNews = (
  reading: ClubReading,
  { pinned, ...page }: ParsedInputOf<typeof newsEndpoints.list>,
) =>
  paginate(
    postsOfClub(reading).$if(pinned === true, (posts) => posts.where('pinnedUntil', '>', reading.nowIso)),
    page,
    { by: ['news.seq'], direction: 'desc' },
  );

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
  if (imageIds.length > 0)
    await db
      .deleteFrom('images')
      .where(sql<boolean>`id = any(${imageIds}::uuid[])`)
      .execute();
}

const pinEnd = ({ nowIso }: ClubChange) => minutesAfter(nowIso, PINNED_DAYS * 24 * 60);

/** The end of the pin is the notice's `end`, so no mail about it goes after that. */
const tellMembers = (change: MemberChange, newsId: string, pinnedUntil: string | null) =>
  notify(change, 'everyone', 'news.published', {
    newsId,
    actorId: change.userId,
    ...(pinnedUntil && { urgent: true, end: pinnedUntil }),
  });

export async function postNews(change: MemberChange, { urgent, ...fields }: NewsFields) {
  const { db, club, userId, nowIso } = change;
  if (fields.imageId) await requireSparePicture(change, fields.imageId);
  const pinnedUntil = urgent ? pinEnd(change) : null;
  const { id: newsId } = await db
    .insertInto('news')
    .values({ ...fields, clubId: club.id, authorId: userId, publishedAt: nowIso, pinnedUntil })
    .returning('id')
    .executeTakeFirstOrThrow();
  await tellMembers(change, newsId, pinnedUntil);
  await audit(change, 'news.posted', { newsId });
  return readNews(change, { newsId });
}

const auditedPartOf = ({ title, body, imageId, urgent }: NewsPost) => ({
  headline: title,
  body,
  imageId,
  urgent,
});

export async function editNews(change: MemberChange, input: ParsedInputOf<typeof newsEndpoints.edit>) {
  const before = await readNews(change, input);
  const {
    newsId,
    title = before.title,
    body = before.body,
    imageId = before.imageId,
    urgent = before.urgent,
  } = input;
  if (imageId !== before.imageId) {
    if (imageId) await requireSparePicture(change, imageId);
    await deletePictures(change, [before]);
  }
  const isNewlyUrgent = urgent && !before.urgent;
  const pinnedUntil = isNewlyUrgent ? pinEnd(change) : urgent ? before.expiresAt : null;
  await change.db
    .updateTable('news')
    .set({ title, body, imageId, pinnedUntil })
    .where('id', '=', newsId)
    .execute();
  if (isNewlyUrgent) {
    await dropNewsNotices(change, [before]);
    await tellMembers(change, newsId, pinnedUntil);
  }
  const after = await readNews(change, input);
  await auditEdit(change, 'news.changed', { newsId }, auditedPartOf(before), auditedPartOf(after));
  return after;
}

async function deletePosts(change: ClubChange, column: 'id' | 'authorId', value: string) {
  const deleted = await change.db
    .deleteFrom('news')
    .where('clubId', '=', change.club.id)
    .where(column, '=', value)
    .returning(['id', 'imageId', 'publishedAt'])
    .execute();
  await deletePictures(change, deleted);
  await dropNewsNotices(change, deleted);
}

export async function deleteNews(change: MemberChange, { newsId }: { newsId: string }) {
  await deletePosts(change, 'id', newsId);
  await audit(change, 'news.deleted', { newsId });
  return {};
}

/** Deletes an author's posts in this club, with their pictures. */
export const removeNewsBy = (change: ClubChange, authorId: string) =>
  deletePosts(change, 'authorId', authorId);
