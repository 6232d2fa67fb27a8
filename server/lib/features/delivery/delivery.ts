import { sql } from 'kysely';

import { alertOf } from '@/lib/i18n/notificationText';
import { minutesAfter } from '@/lib/rules/ranges';

import type { Db } from '../../platform/database/tables';
import { PUSHES_PER_REQUEST } from '../../platform/push/gateway';
import type { Push, Services } from '../../platform/services';
import { notificationsAt } from '../notifications';

/** After this long without a working gateway, a notification stays in the inbox only. */
const WORTH_PUSHING_MINUTES = 60;

/** Claims unsent pushes of unread notifications. Two servers that pick the same one insert it once. */
async function claimPushes(db: Db, nowIso: string) {
  const { rows } = await sql<{ id: string }>`
    insert into claimed_pushes (device_id, notification_id, claimed_at)
    select devices.id, notifications.id, ${nowIso}
    from notifications
    join sessions on sessions.user_id = notifications.user_id and sessions.expires_at > ${nowIso}
    join devices on devices.session_id = sessions.id
    where notifications.created_at between ${minutesAfter(nowIso, -WORTH_PUSHING_MINUTES)} and ${nowIso}
      and notifications.created_at >= sessions.created_at and read_at is null
      and not exists (
        select from claimed_pushes where device_id = devices.id and notification_id = notifications.id)
    order by notifications.seq, devices.id
    limit ${PUSHES_PER_REQUEST}
    on conflict do nothing
    returning id`.execute(db);
  return rows.map(({ id }) => id);
}

async function composePushes(db: Db, claimIds: string[]): Promise<Push[]> {
  const claims = await db
    .selectFrom('claimedPushes')
    .innerJoin('devices', 'devices.id', 'deviceId')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['claimedPushes.id', 'notificationId', 'userId', 'token', 'platform', 'language'])
    .where('claimedPushes.id', 'in', claimIds)
    .execute();
  const notifications = await notificationsAt(
    db,
    claims.map(({ notificationId, userId }) => ({ id: notificationId, userId })),
  );
  return notifications.flatMap((notification) =>
    claims
      // The phone may have passed to another account since the claim.
      .filter(
        ({ notificationId, userId }) => notificationId === notification.id && userId === notification.userId,
      )
      .map(({ id, token, platform, language }) => ({
        id,
        token,
        platform,
        ...alertOf(notification, language),
      })),
  );
}

/** Sends new inbox rows to their users' phones. A batch that the gateway did not take is tried again. */
export async function deliverPushes({ database: { db }, clock, pushSender }: Services) {
  if (!pushSender) return;
  const nowIso = clock().toISOString();
  const expiry = minutesAfter(nowIso, -2 * WORTH_PUSHING_MINUTES);
  await db.deleteFrom('claimedPushes').where('claimedAt', '<', expiry).execute();

  for (;;) {
    const claimIds = await claimPushes(db, nowIso);
    if (claimIds.length === 0) return;
    let rejectedIds: string[];
    try {
      const pushes = await composePushes(db, claimIds);
      rejectedIds = pushes.length > 0 ? await pushSender.send(pushes) : [];
    } catch (error) {
      await db.deleteFrom('claimedPushes').where('id', 'in', claimIds).execute();
      throw error;
    }
    const deadIds = claimIds.filter((id) => rejectedIds.includes(id));
    if (deadIds.length === 0) continue;
    await db
      .deleteFrom('devices')
      .where('id', 'in', db.selectFrom('claimedPushes').select('deviceId').where('id', 'in', deadIds))
      .execute();
  }
}
