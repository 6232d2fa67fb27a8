import { sql } from 'kysely';

import { notificationToggles, type NotificationType } from '@/types/notifications';
import type { References } from '@/types/references';

import type { ClubChange } from '../context';

/** Writes an inbox row for each recipient who is an active member, has the type on, and is not the actor. */
export async function notify(
  change: ClubChange,
  recipients: readonly string[] | 'everyone' | 'admins',
  type: NotificationType,
  references: References = {},
) {
  if (recipients.length === 0) return;
  const { db, club, nowIso } = change;
  const audience = {
    everyone: sql`true`,
    admins: sql`role = 'admin'`,
  };
  const { rows } = await sql<{ id: string; userId: string }>`
    insert into notifications (user_id, club_id, type, params, created_at)
    select user_id, club_id, ${type}, ${JSON.stringify(references)}::text::jsonb, ${nowIso}
    from memberships join users on users.id = user_id
    where club_id = ${club.id} and status = 'active'
      and ${typeof recipients === 'string' ? audience[recipients] : sql`user_id = any(${recipients}::uuid[])`}
      and user_id is distinct from ${references.actorId ?? null}::uuid
      and ${notificationToggles[type]} <> all(muted_notifications)
    returning id, user_id`.execute(db);
  change.signal({ kind: 'inbox', rows });
}
