import { sql } from 'kysely';

import type { Moment } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { secondsAfter, settleRows } from '../../platform/dueRows';
import type { Receipt, Services } from '../../platform/services';
import { namesOf } from '../references';
import { canMail, IS_MAILABLE } from './reach';

type ChannelName = Tables['deliveries']['channel'];

/** A way to reach a member whose app is closed. */
export interface Channel {
  name: ChannelName;
  batchSize: number;
  /** After this long without a receipt, the server that claimed a delivery is taken for dead, and it is sent again. */
  claimSeconds: number;
  patienceMs?: number;
  /** Resolves to a receipt for each delivery, by its id. */
  send(deliveries: Delivery[]): Promise<Map<string, Receipt>>;
}

const MAIL_AFTER = sql`interval '5 minutes'`;
/** How long a delivery is retried, if its subject is not past before that. */
const PUSH_TRIED_FOR = sql`interval '1 hour'`;
const MAIL_TRIED_FOR = sql`interval '2 days'`;

/**
 * Gives each new notice a delivery for every device of its reader, and an urgent one another for mail.
 * It is one statement, so with any number of servers that happens once. Gives the channels that got work.
 */
export async function spreadNotices({ db, nowIso }: Moment, services: Services) {
  const { rows } = await sql<{ channel: ChannelName }>`
    with taken as (
      delete from unsent_notices
      where notification_id in (select notification_id from unsent_notices for update skip locked)
      returning notification_id),
    notices as (
      select id, user_id, type, urgent, past_at, created_at from notifications
      where id = any(array(select notification_id from taken))),
    pushes as (
      select case platform when 'web' then 'browser' else 'gateway' end as channel, notices.id, notices.user_id,
        devices.id as device_id, urgent, notices.created_at as due_at,
        least(past_at, notices.created_at + ${PUSH_TRIED_FOR}) as expires_at
      from notices
      join sessions on sessions.user_id = notices.user_id and sessions.expires_at > ${nowIso}
      join devices on session_id = sessions.id and (platform = 'web' or ${services.pushSender !== null})),
    mails as (
      select 'mail', notices.id, user_id, null::uuid, urgent,
        -- Someone who asked for a test is waiting for it.
        case when type = 'alert.test' and notices.id not in (select id from pushes) then notices.created_at
          else notices.created_at + ${MAIL_AFTER} end,
        least(past_at, notices.created_at + ${MAIL_TRIED_FOR})
      from notices join users on users.id = user_id
      where urgent and ${canMail(services)} and ${IS_MAILABLE}),
    spread as (
      insert into deliveries (channel, notification_id, user_id, device_id, urgent, due_at, expires_at)
      select * from pushes union all select * from mails
      returning channel, due_at)
    select distinct channel from spread where due_at <= ${nowIso}`.execute(db);
  return rows.map(({ channel }) => channel);
}

/** Claims a channel's next deliveries. Urgent ones pass a club's news, and a member's stay together. */
export async function claimDeliveries(
  { db, now, nowIso }: Moment,
  { name, batchSize, claimSeconds }: Channel,
) {
  const { rows } = await sql<{ id: string }>`
    update deliveries set due_at = ${secondsAfter(now, claimSeconds)}, attempts = attempts + 1
    where id = any(array(
      select id from deliveries where channel = ${name} and due_at <= ${nowIso}
      order by urgent desc, user_id, due_at limit ${batchSize} for update skip locked))
    returning id`.execute(db);
  return rows.map(({ id }) => id);
}

/** Those of the claimed deliveries that are still worth sending, and still have somewhere to go. */
export const loadDeliveries = ({ db, nowIso }: Moment, ids: string[]) =>
  db
    .selectFrom('deliveries')
    .innerJoin('notifications', (join) =>
      join
        .onRef('notifications.id', '=', 'notificationId')
        .onRef('notifications.userId', '=', 'deliveries.userId'),
    )
    .innerJoin('clubs', 'clubs.id', 'notifications.clubId')
    .innerJoin('users', 'users.id', 'deliveries.userId')
    .leftJoin('devices', 'devices.id', 'deviceId')
    .leftJoin('sessions', 'sessions.id', 'devices.sessionId')
    .select(['deliveries.id', 'deliveries.userId', 'notificationId', 'deviceId', 'deliveries.urgent'])
    .select([
      'notifications.clubId',
      'timeZone',
      'type',
      'params',
      'pastAt',
      namesOf('notifications').as('names'),
    ])
    .select(['users.language', 'users.email', 'devices.token', 'platform', 'keys', 'sandbox'])
    .select(
      sql<number>`(select count(*) from notifications as inbox where inbox.user_id = users.id and read_at is null)`.as(
        'unread',
      ),
    )
    .where(sql<boolean>`deliveries.id = any(${ids}::uuid[])`)
    .where('deliveries.expiresAt', '>', nowIso)
    .where('readAt', 'is', null)
    // A device may have passed to another account meanwhile.
    .where(sql<boolean>`case channel when 'mail' then ${IS_MAILABLE} else sessions.user_id = users.id end`)
    .orderBy('notifications.seq')
    .execute();

export type Delivery = Awaited<ReturnType<typeof loadDeliveries>>[number];

/** Notes on each device how its push went, forgets those that are gone, and calls off the mail of what was pushed. */
async function notePushes({ db, nowIso }: Moment, deliveries: Delivery[], receipts: Map<string, Receipt>) {
  const pushes = deliveries.flatMap(({ id, deviceId, notificationId, userId }) =>
    deviceId ? { deviceId, notificationId, userId, status: receipts.get(id)?.status } : [],
  );
  if (pushes.length === 0) return;
  await sql`with pushes as (
      select * from json_to_recordset(${JSON.stringify(pushes)})
        as push ("deviceId" uuid, "notificationId" uuid, "userId" uuid, status text)),
    held as (select id from devices where id in (select "deviceId" from pushes) for update skip locked),
    gone as (select "deviceId" as id from pushes where status = 'gone'),
    forgotten as (delete from devices where id in (table held intersect table gone)),
    noted as (
      update devices set pushed_at = ${nowIso},
        push_failed = id not in (select "deviceId" from pushes where status = 'taken')
      where id in (table held except table gone))
    delete from deliveries where id in (
      select id from deliveries join pushes on (user_id, notification_id) = ("userId", "notificationId")
      where channel = 'mail' and status = 'taken' for update of deliveries skip locked)`.execute(db);
}

export async function settleDeliveries(
  moment: Moment,
  claimedIds: string[],
  sent: Delivery[],
  receipts: Map<string, Receipt>,
) {
  await notePushes(moment, sent, receipts);
  await settleRows(moment, 'deliveries', claimedIds, receipts);
}
