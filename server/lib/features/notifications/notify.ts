import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { noticeKinds, type NotificationType } from '@/types/notices';
import type { References } from '@/types/references';

import type { ClubChange } from '../../platform/context';
import { sendWithNext } from '../../platform/database/statements';

type Recipients = readonly string[] | 'everyone' | 'admins';

/** One notification's rows share its id. Without `userId`, it stands for all of them. */
export interface InboxKey {
  id: string;
  userId?: string;
}

const AUDIENCES = {
  everyone: sql`true`,
  admins: sql`role = 'admin'`,
  listed: sql`user_id = notice."userId"`,
};

async function writeInbox(
  change: ClubChange,
  type: NotificationType,
  audience: keyof typeof AUDIENCES,
  notices: (InboxKey & { references: References })[],
) {
  if (notices.length === 0) return;
  const { db, club, nowIso } = change;
  await sendWithNext(
    db,
    sql`insert into notifications (id, user_id, club_id, type, params, created_at)
      select notice.id, user_id, ${club.id}, ${type}, notice.references, ${nowIso}
      from json_to_recordset(${JSON.stringify(notices)}) as notice (id uuid, "userId" uuid, "references" jsonb),
      lateral (
        select user_id from memberships join users on users.id = user_id
        where club_id = ${club.id} and status = 'active' and ${AUDIENCES[audience]}
          and user_id is distinct from (select notice.references ->> 'actorId')::uuid
          and ${noticeKinds[type].toggle ?? ''} <> all(muted_notifications)
        offset 0
      ) as recipients`,
  );
  change.signal({ kind: 'inbox', rows: notices.map(({ id, userId }) => ({ id, userId })) });
}

/** Like `notify`, for many notifications of one type in one statement. */
export function notifyEach(
  change: ClubChange,
  type: NotificationType,
  notifications: { recipients: readonly string[]; references: References }[],
) {
  const notices = notifications.flatMap(({ recipients, references }) => {
    const id = randomUUID();
    return [...new Set(recipients)].map((userId) => ({ id, userId, references }));
  });
  return writeInbox(change, type, 'listed', notices);
}

/** Writes an inbox row for each recipient who is an active member, has the type on, and is not the actor. */
export const notify = (
  change: ClubChange,
  recipients: Recipients,
  type: NotificationType,
  references: References = {},
) =>
  typeof recipients === 'string'
    ? writeInbox(change, type, recipients, [{ id: randomUUID(), references }])
    : notifyEach(change, type, [{ recipients, references }]);
