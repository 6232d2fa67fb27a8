import type { PageInput } from '@/types/fields';

import { announce } from '../changes';
import { requireOtherMember } from '../connections/approaches';
import { isBetween } from '../connections/relations';
import { cutTie } from '../connections/requests';
import type { MemberChange, MemberReading } from '../context';
import { withdrawOpenInvitations } from '../invitations/status';
import { BY_NAME } from '../members/directory';
import { paginate } from '../paging';
import { personIn } from '../people';
import { withdrawTeamInvitesBetween } from '../teams/roster';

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
  await withdrawOpenInvitations(change, isBetween(userId, otherId), userId);
  await withdrawTeamInvitesBetween(change, userId, otherId);
  announce(change, ['connections'], [userId, otherId]);
  return {};
}

export async function unblockMember(change: MemberChange, { userId: otherId }: Target) {
  const { db, club, userId } = change;
  await db
    .deleteFrom('memberBlocks')
    .where((where) => where.and({ clubId: club.id, fromId: userId, toId: otherId }))
    .execute();
  announce(change, ['connections'], [userId]);
  return {};
}
