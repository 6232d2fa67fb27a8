import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { isUrgent, pastAtOf } from '@/lib/rules/notices';
import { noticeKinds, type NotificationType } from '@/types/notices';
import type { References } from '@/types/references';

import type { ClubChange } from '../../platform/context';
import type { Db } from '../../platform/database/tables';

type Recipients = readonly string[] | 'everyone' | 'admins';

const AUDIENCES = {
  everyone: sql`true`,
  admins: sql`role = 'admin'`,
  listed: sql`user_id = notice."userId"`,
};

const actionIds = new WeakMap<Db, Map<string, string>>();

/** The transactions that have written a notice. Folding costs news a quarter of its time, and a first needs none. */
const havingNotices = new WeakSet<Db>();

/** An action is what one member, or the clock, does to one club in one transaction. Its notices share an id. */
function actionIdOf({ db, club, userId }: ClubChange & { userId?: string }) {
  const ids = actionIds.get(db) ?? new Map<string, string>();
  const action = `${club.id} ${userId}`;
  const id = ids.get(action) ?? randomUUID();
  actionIds.set(db, ids.set(action, id));
  return id;
}

/** A question outweighs a change of plan, which outweighs the rest. */
const weightOf = (row: string) => sql`(${sql.ref(`${row}.awaitsAnswer`)}, ${sql.ref(`${row}.urgent`)})`;
const moreIn = (row: string) => sql`coalesce((${sql.ref(`${row}.params`)} ->> 'more')::integer, 0)`;

/** A second notice of one action counts toward the row if it is of its kind, and replaces it if it weighs more. */
const foldIntoRow = sql`on conflict (id, user_id) do update set
  type = excluded.type,
  params = case when excluded.type <> notifications.type then excluded.params
    else notifications.params || jsonb_build_object('more', ${moreIn('notifications')} + ${moreIn('excluded')} + 1) end,
  past_at = case when excluded.type <> notifications.type then excluded.past_at
    else greatest(notifications.past_at, excluded.past_at) end,
  urgent = excluded.urgent or notifications.urgent,
  awaits_answer = excluded.awaits_answer
  where case when excluded.type <> notifications.type then ${weightOf('excluded')} > ${weightOf('notifications')}
    else excluded.params - 'more' <> notifications.params - 'more' end`;

interface Notice {
  id: string;
  userId?: string;
  references: References;
  pastAt: string | null;
}

async function writeInbox(
  change: ClubChange,
  type: NotificationType,
  audience: keyof typeof AUDIENCES,
  notices: Notice[],
) {
  if (notices.length === 0) return;
  const { db, club, nowIso } = change;
  const { toggle, asks = false, reachesOutsiders = false } = noticeKinds[type];
  const rows = notices.map((notice) => ({ ...notice, urgent: isUrgent(type, notice.references) }));
  const onConflict = havingNotices.has(db) ? foldIntoRow : sql``;
  havingNotices.add(db);
  await sql`with written as (
    insert into notifications (id, user_id, club_id, type, params, urgent, awaits_answer, past_at, created_at)
    select notice.id, user_id, ${club.id}, ${type}, notice.references, urgent, ${asks}, notice."pastAt", ${nowIso}
    from json_to_recordset(${JSON.stringify(rows)})
      as notice (id uuid, "userId" uuid, "references" jsonb, urgent boolean, "pastAt" timestamptz),
    lateral (
      select user_id from memberships join users on users.id = user_id
      where club_id = ${club.id} and ${AUDIENCES[audience]}
        and (status = 'active' or ${reachesOutsiders} and deletion_requested_at is null)
        and user_id is distinct from (select notice.references ->> 'actorId')::uuid
        and ${toggle ?? ''} <> all(muted_notifications)
      offset 0
    ) as recipients
    ${onConflict}
    returning id)
    insert into unsent_notices select distinct id from written on conflict do nothing`.execute(db);
  // PostgreSQL delivers a transaction's equal signals once, so a row that several notices share is announced once.
  for (const id of new Set(notices.map((notice) => notice.id)))
    change.signal({ kind: 'inbox', rows: [{ id }] });
}

const noticeOf = (change: ClubChange, type: NotificationType, references: References): Notice => ({
  id: noticeKinds[type].apart ? randomUUID() : actionIdOf(change),
  references,
  pastAt: pastAtOf(type, references, change.now),
});

/** Like `notify`, for many notices of one kind in one statement. Whoever is in several reads the first, and a count. */
export function notifyEach(
  change: ClubChange,
  type: NotificationType,
  notifications: { recipients: readonly string[]; references: References }[],
) {
  const rows = new Map<string, Notice>();
  for (const { recipients, references } of notifications) {
    const notice = noticeOf(change, type, references);
    for (const userId of new Set(recipients)) {
      const key = `${notice.id} ${userId}`;
      const first = rows.get(key);
      rows.set(key, first ? withOneMore(first, notice) : { ...notice, userId });
    }
  }
  return writeInbox(change, type, 'listed', [...rows.values()]);
}

const withOneMore = (first: Notice, { pastAt }: Notice): Notice => ({
  ...first,
  references: { ...first.references, more: (first.references.more ?? 0) + 1 },
  pastAt: pastAt && pastAt > (first.pastAt ?? '') ? pastAt : first.pastAt,
});

/**
 * Tells each recipient who is an active member, has the kind switched on, and is not the actor.
 * However often one action calls it, a person gets one row.
 */
export const notify = (
  change: ClubChange,
  recipients: Recipients,
  type: NotificationType,
  references: References = {},
) =>
  typeof recipients === 'string'
    ? writeInbox(change, type, recipients, [noticeOf(change, type, references)])
    : notifyEach(change, type, [{ recipients, references }]);
