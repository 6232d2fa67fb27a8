import { subDays } from 'date-fns/subDays';

import { logoPath, PICTURES_PER_DAY } from '@/types/images';

import type { MemberChange, Moment } from '../../platform/context';
import type { Db } from '../../platform/database/tables';
import { notFound, refusal } from '../../platform/refusal';
import { auditEdit } from '../audit';
import { storeImage } from './images';

/** The cap counts all the clubs that the admin runs, so that founding more of them gains nothing. */
export async function addPicture(change: MemberChange, bytes: Uint8Array) {
  const { db, now, userId, club } = change;
  const { added } = await db
    .selectFrom('images')
    .innerJoin('memberships', 'memberships.clubId', 'images.clubId')
    .select(({ fn }) => fn.countAll<number>().as('added'))
    .where('memberships.userId', '=', userId)
    .where('role', '=', 'admin')
    .where('images.createdAt', '>', subDays(now, 1).toISOString())
    .executeTakeFirstOrThrow();
  if (added >= PICTURES_PER_DAY) throw refusal('picture_limit', { max: PICTURES_PER_DAY });
  return storeImage(change, { clubId: club.id }, bytes);
}

/** Deletes the pictures that were uploaded for a post that was never saved. */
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

async function keepOnlyLogo(change: MemberChange, logoId: string | null) {
  const { db, club } = change;
  const former = await db
    .selectFrom('clubs')
    .select('logoId')
    .where('id', '=', club.id)
    .executeTakeFirstOrThrow();
  await db.updateTable('clubs').set({ logoId }).where('id', '=', club.id).execute();
  await db.deleteFrom('images').where('id', '=', former.logoId).execute();
  await auditEdit(change, 'club.changed', {}, former, { logoId });
}

export async function replaceLogo(change: MemberChange, bytes: Uint8Array) {
  const { id } = await storeImage(change, { clubId: change.club.id }, bytes);
  await keepOnlyLogo(change, id);
  return { id, url: logoPath(id) };
}

export async function removeLogo(change: MemberChange) {
  await keepOnlyLogo(change, null);
  return {};
}

/** A logo is for anyone, since the join page and the poster show it to outsiders. */
export async function loadLogo({ db }: Moment, imageId: string) {
  const { bytes } = await db
    .selectFrom('images')
    .innerJoin('clubs', 'clubs.logoId', 'images.id')
    .select('bytes')
    .where('images.id', '=', imageId)
    .executeTakeFirstOrThrow(notFound);
  return bytes;
}
