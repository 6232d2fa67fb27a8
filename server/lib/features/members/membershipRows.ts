import type { Updateable } from 'kysely';

import type { ClubChange, ClubReading } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { announce, reviewAccess } from '../../platform/transactions';

export const findMembership = ({ db, club }: ClubReading, userId: string) =>
  db
    .selectFrom('memberships')
    .selectAll()
    .where('clubId', '=', club.id)
    .where('userId', '=', userId)
    .executeTakeFirst();

/** The club's active members other than `userId`. */
export const otherMembers = ({ db, club }: ClubReading, userId: string) =>
  db
    .selectFrom('memberships')
    .where('clubId', '=', club.id)
    .where('status', '=', 'active')
    .where('userId', '<>', userId);

export const hasOtherAdmin = async (reading: ClubReading, userId: string) =>
  Boolean(
    await otherMembers(reading, userId)
      .select('userId')
      .where('role', '=', 'admin')
      .limit(1)
      .executeTakeFirst(),
  );

/** The one way to change a status or role, so that sockets, caches and lists always follow. */
export async function setMembership(
  change: ClubChange,
  userId: string,
  fields: Pick<
    Updateable<Tables['memberships']>,
    'status' | 'role' | 'joinedAt' | 'invitedBy' | 'turnedAway'
  >,
) {
  await change.db
    .updateTable('memberships')
    .set(fields)
    .where('clubId', '=', change.club.id)
    .where('userId', '=', userId)
    .execute();
  reviewAccess(change, userId);
  const movesLadder = fields.status === 'active' || fields.status === 'left';
  announce(change, ['members']);
  if (movesLadder) change.publish({ type: 'ranking.changed' });
}
