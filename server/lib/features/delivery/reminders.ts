import { sql } from 'kysely';

import { minutesAfter } from '@/lib/rules/ranges';
import type { Reminder } from '@/types/devices';
import type { NotificationType } from '@/types/notifications';
import type { References } from '@/types/references';

import type { ClubChange, Moment, SignedIn } from '../../platform/context';
import type { Services } from '../../platform/services';
import { changeClub } from '../../platform/transactions';
import { notify } from '../notifications';
import { namesOf } from '../references';

const NOTICE_MINUTES = 24 * 60;
const NOTICE = sql`make_interval(mins => ${sql.lit(NOTICE_MINUTES)})`;
/** iOS keeps 64 scheduled notifications for an app. */
const SCHEDULED_ON_A_PHONE = 60;
const PHONE_HORIZON_MINUTES = 60 * 24 * 60;

/**
 * Everyone's unsent reminders of what starts in (after, until]. Whoever took their place, or saw it moved,
 * with less than the notice to go needs none. A match with no court counts from when a second player was in.
 */
const unsentReminders = (after: string, until: string) => sql`(
  select * from (
    select 'booking.reminder' as type, 'bookings' as toggle, club_id, owner_id as user_id, id as subject_id,
      starts_at, greatest(created_at, moved_at) as since, jsonb_build_object('bookingId', id, 'courtId', court_id) as params
    from reservations where kind = 'booking' and status = 'confirmed'
    union all
    select 'booking.reminder', 'bookings', club_id, user_id, id,
      starts_at, greatest(joined_at, moved_at), jsonb_build_object('bookingId', id, 'courtId', court_id)
    from reservations join booking_players on booking_id = id where kind = 'booking' and status = 'confirmed'
    union all
    select 'agreedMatch.reminder', 'bookings', mine.club_id, user_id, id,
      starts_at, greatest(joined_at, first_other), jsonb_build_object('agreedMatchId', id)
    from agreed_matches join agreed_match_players as mine on agreed_match_id = id, lateral (
      select min(joined_at) as first_other from agreed_match_players
      where agreed_match_id = agreed_matches.id and user_id <> mine.user_id) as others
    where booking_id is null and first_other is not null
    union all
    select 'event.reminder', 'events', club_id, user_id, events.id,
      starts_at, registered_at, jsonb_build_object('eventId', events.id)
    from events
    join registrations on event_id = events.id and registrations.status = 'registered'
    join registration_players on registration_id = registrations.id
    where events.status <> 'cancelled'
  ) as place
  where starts_at > ${after} and starts_at <= ${until} and since <= starts_at - ${NOTICE}
    and not exists (
      select from sent_reminders as sent
      where (sent.user_id, sent.subject_id, sent.starts_at) = (place.user_id, place.subject_id, place.starts_at)))`;

const dueReminders = (nowIso: string) => unsentReminders(nowIso, minutesAfter(nowIso, NOTICE_MINUTES));

interface DueSubject {
  type: NotificationType;
  params: References;
  startsAt: string;
  userIds: string[];
}

/** The record of a reminder and its inbox row commit together, so a restart neither repeats nor loses it. */
async function remindClub(change: ClubChange) {
  const { rows } = await sql<DueSubject>`
    with due as (select * from ${dueReminders(change.nowIso)} as due where club_id = ${change.club.id}),
    recorded as (
      insert into sent_reminders (user_id, subject_id, club_id, starts_at)
      select user_id, subject_id, club_id, starts_at from due on conflict do nothing)
    select type, params, starts_at, json_agg(user_id) as user_ids
    from due group by type, params, starts_at order by starts_at, type, params`.execute(change.db);
  for (const { type, params, startsAt, userIds } of rows) {
    await notify(change, userIds, type, { ...params, start: startsAt });
  }
}

export async function sendReminders(services: Services) {
  const { db } = services.database;
  const nowIso = services.clock().toISOString();
  const { rows } = await sql<{
    clubId: string;
  }>`select distinct club_id from ${dueReminders(nowIso)} as due`.execute(db);
  for (const { clubId } of rows) await changeClub(services, clubId, remindClub);
  await db.deleteFrom('sentReminders').where('startsAt', '<', nowIso).execute();
}

/** The reminders that `sendReminders` will write for this user, if nothing changes. */
export async function listComingReminders({ db, userId, nowIso }: Moment & SignedIn) {
  const coming = unsentReminders(
    minutesAfter(nowIso, NOTICE_MINUTES),
    minutesAfter(nowIso, PHONE_HORIZON_MINUTES),
  );
  const { rows } = await sql<Reminder & { startsAt: string }>`
    select type, club_id, time_zone, params, starts_at, starts_at - ${NOTICE} as due_at,
      ${namesOf('notifications')} as names
    from ${coming} as notifications
    join clubs on clubs.id = club_id
    join users on users.id = user_id
    where user_id = ${userId} and toggle <> all(muted_notifications)
    order by starts_at, subject_id
    limit ${SCHEDULED_ON_A_PHONE}`.execute(db);
  return { items: rows.map((row) => ({ ...row, params: { ...row.params, start: row.startsAt } })) };
}
