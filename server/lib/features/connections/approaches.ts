import { sql } from 'kysely';

import { dayOf } from '@/lib/rules/clubTime';

import type { MemberChange } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import { peopleIn } from '../members';
import { invitableBy } from '../relations';

export const DAILY_SENDS = 200;

/** Counts requests, invitations, reports and links towards the caller's cap for the club-local day. */
export async function countSends({ db, club, userId, now }: MemberChange, count: number) {
  const day = dayOf(now, club.timeZone);
  const { sent } = await db
    .insertInto('dailySends')
    .values({ clubId: club.id, userId, day, sent: count })
    .onConflict((conflict) =>
      conflict.columns(['clubId', 'userId']).doUpdateSet({
        day,
        sent: sql`excluded.sent + case when daily_sends.day = excluded.day then daily_sends.sent else 0 end`,
      }),
    )
    .returning('sent')
    .executeTakeFirstOrThrow();
  if (sent > DAILY_SENDS) throw refusal('daily_sends_reached', { max: DAILY_SENDS });
}

/** Another active member, whom the caller is about to act towards. */
export async function requireOtherMember(change: MemberChange, userId: string) {
  if (userId === change.userId) throw refusal('not_yourself');
  return peopleIn(change)
    .where('users.id', '=', userId)
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow(() => refusal('not_active'));
}

/**
 * Refuses unless the caller may invite every one of these distinct members, and counts them as sent.
 * A block and "connections only" get the same words, so neither can be told from the other.
 */
export async function requireInvitable(change: MemberChange, userIds: readonly string[]) {
  if (userIds.length === 0) return [];
  if (userIds.includes(change.userId)) throw refusal('not_yourself');
  const members = await peopleIn(change)
    .select(invitableBy(change.club.id, change.userId).as('invitable'))
    .where('users.id', 'in', userIds)
    .where('status', '=', 'active')
    .execute();
  if (members.length < userIds.length) throw refusal('not_active');
  const closed = members.find(({ invitable }) => !invitable);
  if (closed) throw refusal('cannot_invite', { name: closed.user.displayName });
  await countSends(change, userIds.length);
  return members.map(({ user }) => user);
}
