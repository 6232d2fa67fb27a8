import { sql } from 'kysely';

import { minutesAfter } from '@/lib/rules/ranges';
import type { Reach } from '@/types/devices';

import type { ClubReading, MemberChange, Moment, SignedIn } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { notify } from '../notifications';

const TESTS_AN_HOUR = 10;

/** A notice's mail is of no use without its links, so it takes the server's public address too. */
export const canMail = ({ mailer, settings }: Services) =>
  mailer !== null && settings.publicUrl !== undefined;

/** Of a row of `users`. */
export const IS_MAILABLE = sql<boolean>`(users.email_proven_at is not null and 'email' <> all(users.muted_notifications))`;

/** The devices that this server can push to. */
const pushedDevices = ({ db, nowIso }: Moment, { pushSender }: Services) =>
  db
    .selectFrom('devices')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .where('expiresAt', '>', nowIso)
    .$if(pushSender === null, (all) => all.where('platform', '=', 'web'));

export async function reachOfMember(reader: Moment & SignedIn, services: Services): Promise<Reach> {
  const { db, userId, sessionId } = reader;
  const devices = await pushedDevices(reader, services)
    .select(['devices.id', 'platform', 'pushFailed as isFailing'])
    .select(sql<boolean>`session_id = ${sessionId}`.as('isThisOne'))
    .where('userId', '=', userId)
    .orderBy('sessions.createdAt')
    .orderBy('devices.id')
    .execute();
  const { emailProvenAt, isMailable } = await db
    .selectFrom('users')
    .select(['emailProvenAt', IS_MAILABLE.as('isMailable')])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (!canMail(services)) return { devices, mail: 'unavailable' };
  if (!emailProvenAt) return { devices, mail: 'unproven' };
  return { devices, mail: isMailable ? 'on' : 'off' };
}

export async function reachOfClub(reading: ClubReading, services: Services) {
  const pushed = pushedDevices(reading, services).select('userId').where('pushFailed', '=', false);
  const { members, push, mail } = await reading.db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select([
      sql<number>`count(*)`.as('members'),
      sql<number>`count(*) filter (where users.id in ${pushed})`.as('push'),
      sql<number>`count(*) filter (where ${canMail(services)} and ${IS_MAILABLE} and users.id not in ${pushed})`.as(
        'mail',
      ),
    ])
    .where('clubId', '=', reading.club.id)
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow();
  return { push, mail, unreached: members - push - mail, canMail: canMail(services) };
}

export async function sendTest(change: MemberChange) {
  const { db, userId, nowIso } = change;
  const recent = await db
    .selectFrom('notifications')
    .select('id')
    .where('userId', '=', userId)
    .where('type', '=', 'alert.test')
    .where('createdAt', '>', minutesAfter(nowIso, -60))
    .execute();
  if (recent.length >= TESTS_AN_HOUR) throw refusal('too_many_tests', { max: TESTS_AN_HOUR });
  await notify(change, [userId], 'alert.test');
  return {};
}
