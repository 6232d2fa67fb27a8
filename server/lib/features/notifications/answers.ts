import { sql } from 'kysely';

import { noticeKinds, type NotificationType, notificationTypes } from '@/types/notices';
import type { References } from '@/types/references';

import type { ClubChange } from '../../platform/context';
import type { Services } from '../../platform/services';

/**
 * Closes the questions of these kinds that name one of `subjects`, for everyone who was asked or only for `userIds`.
 * Their rows stay in the inbox, read and without buttons.
 */
export async function markAnswered(
  { db, club, nowIso }: ClubChange,
  types: NotificationType | readonly NotificationType[],
  subjects: References | readonly References[],
  userIds?: readonly string[],
) {
  const wanted = [subjects].flat().map((subject) => JSON.stringify(subject));
  if (wanted.length === 0) return;
  await db
    .updateTable('notifications')
    .set({ awaitsAnswer: false, readAt: sql`coalesce(read_at, ${nowIso})` })
    .where('clubId', '=', club.id)
    .where(
      sql<boolean>`awaits_answer and type = any(${[types].flat()}) and params @> any(${wanted}::jsonb[])`,
    )
    .$if(userIds !== undefined, (asked) => asked.where(sql<boolean>`user_id = any(${userIds}::uuid[])`))
    .execute();
}

/** Takes the buttons off the questions whose subject is past. Nobody answered them, so they stay unread. */
export async function closePastQuestions({ database: { db }, clock }: Services) {
  await sql`update notifications set awaits_answer = false where (id, user_id) in (
    select id, user_id from notifications where awaits_answer and past_at <= ${clock().toISOString()}
    for update skip locked)`.execute(db);
}

/** A result runs its course when its recorder leaves, so that question stays. */
const RETRACTED = notificationTypes.filter(
  (type) => noticeKinds[type].asks && noticeKinds[type].toggle !== 'matches',
);

/** Removes what someone who leaves the club was told there, and the questions that they put to others. */
export async function dropNoticesOf({ db, club }: ClubChange, userId: string) {
  await db
    .deleteFrom('notifications')
    .where('clubId', '=', club.id)
    .where(
      sql<boolean>`(user_id = ${userId} or
        type = any(${RETRACTED}) and type <> 'news.published' and params ->> 'actorId' = ${userId})`,
    )
    .execute();
}

const FOR_ADMINS = notificationTypes.filter((type) => noticeKinds[type].forAdmins);

/** Removes the rows that would lead someone who is no longer an admin to a screen that is closed to them. */
export async function dropAdminNotices({ db, club }: ClubChange, userId: string) {
  await db
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where('clubId', '=', club.id)
    .where(sql<boolean>`type = any(${FOR_ADMINS})`)
    .execute();
}

/** Removes the rows that announce these posts. None is older than its post, which narrows each member's search. */
export async function dropNewsNotices(
  { db, club }: ClubChange,
  posts: { id: string; publishedAt: string }[],
) {
  const [since] = posts.map(({ publishedAt }) => publishedAt).sort();
  if (!since) return;
  await db
    .deleteFrom('notifications')
    // As a join, it would read the index of every club's notices.
    .where(sql<boolean>`user_id = any(array(select user_id from memberships where club_id = ${club.id}))`)
    .where('createdAt', '>=', since)
    .where(sql<boolean>`type = 'news.published' and params ->> 'newsId' = any(${posts.map(({ id }) => id)})`)
    .execute();
}
