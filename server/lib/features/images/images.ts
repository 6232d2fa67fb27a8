import { sql } from 'kysely';

import { imagePath } from '@/types/images';

import type { Moment, SignedIn, UserChange } from '../../platform/context';
import { notFound } from '../../platform/refusal';
import { reviewAccess } from '../../platform/transactions';

/** Stores what `cleanImage` made, as a user's photo or a club's picture. */
export async function storeImage(
  { db, nowIso }: Moment,
  owner: { userId: string } | { clubId: string },
  bytes: Uint8Array,
) {
  const { id } = await db
    .insertInto('images')
    .values({ ...owner, bytes, createdAt: nowIso })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, url: imagePath(id) };
}

async function keepOnlyPhoto(change: UserChange, photoId: string | null) {
  const { db, userId } = change;
  await db.updateTable('users').set({ photoId }).where('id', '=', userId).execute();
  await db
    .deleteFrom('images')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', photoId)
    .execute();
  reviewAccess(change, userId);
}

export async function replacePhoto(change: UserChange, bytes: Uint8Array) {
  const photo = await storeImage(change, { userId: change.userId }, bytes);
  await keepOnlyPhoto(change, photo.id);
  return photo;
}

export async function removePhoto(change: UserChange) {
  await keepOnlyPhoto(change, null);
  return {};
}

/**
 * A picture is for its club's active members. A photo is for its owner, for the active members of a club
 * that the owner is or was in, and for the admins of one that they asked to join.
 */
export async function loadVisibleImage({ db, userId }: Moment & SignedIn, imageId: string) {
  const { bytes } = await db
    .selectFrom('images')
    .select('bytes')
    .where('id', '=', imageId)
    .where(
      sql<boolean>`(user_id = ${userId} or exists (
        select from memberships as viewer
        left join memberships as shown on shown.club_id = viewer.club_id and shown.user_id = images.user_id
        where viewer.user_id = ${userId} and viewer.status = 'active'
          and (viewer.club_id = images.club_id or shown.joined_at is not null
            or (viewer.role = 'admin' and shown.status in ('pending', 'rejected')))))`,
    )
    .executeTakeFirstOrThrow(notFound);
  return bytes;
}
