import type { PageInput } from '@/types/fields';

import { dropFromOwnBookings } from './bookings';
import { cutTie, requireOtherMember } from '../features/connections';
import { keepApart } from '../features/invitations';
import { BY_NAME } from '../features/members';
import { withdrawTeamInvitesBetween } from '../features/teams';
import type { MemberChange, MemberReading } from '../platform/context';
import { paginate } from '../platform/paging';
import { personIn } from '../platform/people';

type Target = { userId: string };

export const listBlocked = ({ db, club, userId }: MemberReading, page: PageInput) =>
  paginate(
    db
      .selectFrom('memberBlocks')
      .innerJoin('users', 'users.id', 'memberBlocks.toId')
      .select(personIn('users').as('user'))
      .where((where) => where.and({ clubId: club.id, fromId: userId })),
    page,
    { by: BY_NAME, direction: 'asc' },
  );

export async function blockMember(change: MemberChange, { userId: otherId }: Target) {
  const { db, club, userId, nowIso } = change;
  await requireOtherMember(change, otherId);
  await db
    .insertInto('memberBlocks')
    .values({ clubId: club.id, fromId: userId, toId: otherId, createdAt: nowIso })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await cutTie(change, otherId);
  await keepApart(change, otherId);
  await dropFromOwnBookings(change, otherId);
  await withdrawTeamInvitesBetween(change, userId, otherId);
  return {};
}

export async function unblockMember(change: MemberChange, { userId: otherId }: Target) {
  const { db, club, userId } = change;
  await db
    .deleteFrom('memberBlocks')
    .where((where) => where.and({ clubId: club.id, fromId: userId, toId: otherId }))
    .execute();
  return {};
}
