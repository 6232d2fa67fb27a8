import { randomBytes } from 'node:crypto';

import { sql } from 'kysely';

import { translators } from '@/lib/i18n/translator';
import { calendarTitle } from '@/lib/rules/calendar';
import { linkTo } from '@/lib/rules/notices';
import { minutesAfter } from '@/lib/rules/ranges';

import { matchesWithoutCourt } from '../invitations';
import { icalendarOf } from './icalendar';
import type { Moment, SignedIn, UserChange } from '../../platform/context';
import { notFound } from '../../platform/refusal';

const PAST_DAYS = 30;

export async function feedTokenOf({ db, userId }: Moment & SignedIn) {
  const feed = await db
    .selectFrom('calendarFeeds')
    .select('token')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return feed?.token;
}

export async function startFeed({ db, userId, nowIso }: UserChange) {
  const feed = { token: randomBytes(24).toString('base64url'), createdAt: nowIso };
  await db
    .insertInto('calendarFeeds')
    .values({ ...feed, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(feed))
    .execute();
  return feed.token;
}

export async function endFeed({ db, userId }: UserChange) {
  await db.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
  return {};
}

interface Plan {
  id: string;
  screen: string;
  version: number;
  /** The court or the event. Null for a match that has no court yet. */
  name: string | null;
  place: string;
  start: string;
  end: string;
  clubId: string;
  clubName: string;
}

/** What a member plays in, in all their clubs. It reads no name of another member, a team or a guest. */
async function plansOf({ db, nowIso }: Moment, userId: string) {
  const since = minutesAfter(nowIso, -PAST_DAYS * 24 * 60);
  const { rows } = await sql<Plan>`
    select plan.id, screen || plan.id as screen, version, plan.name, coalesce(nullif(place, ''), address) as place,
      starts_at as start, coalesce(ends_at, starts_at + make_interval(mins => greatest(60, slot_minutes * min_slots))) as end,
      clubs.id as club_id, clubs.name as club_name
    from (
      select reservations.id, '/booking/' as screen, version, courts.name, '' as place, starts_at, ends_at, courts.club_id
      from reservations join courts on courts.id = court_id
      where status = 'confirmed' and reservations.id in (
        select id from reservations where owner_id = ${userId} and starts_at > ${since}
        union all select booking_id from booking_players where user_id = ${userId})
      union all
      select events.id, '/event/', 0, title, place, starts_at, ends_at, club_id
      from registration_players
      join registrations on registrations.id = registration_id and registrations.status = 'registered'
      join events on events.id = event_id and events.status <> 'cancelled'
      where user_id = ${userId}
      union all
      select id, '/agreed-match/', 0, null, '', starts_at, null, club_id from ${matchesWithoutCourt(userId)} as agreed
    ) as plan
    join clubs on clubs.id = plan.club_id
    join memberships on memberships.club_id = clubs.id and user_id = ${userId} and status = 'active'
    where starts_at > ${since}
    order by starts_at, plan.id`.execute(db);
  return rows;
}

/** A cancelled plan is simply gone from the feed, which is how calendars drop it. */
export async function readFeed(moment: Moment, token: string, publicUrl?: string) {
  const { id: userId, language } = await moment.db
    .selectFrom('calendarFeeds')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'language'])
    .where('token', '=', token)
    .executeTakeFirstOrThrow(notFound);
  const { t } = translators[language];
  const entries = (await plansOf(moment, userId)).map((plan) => ({
    ...plan,
    title: calendarTitle(plan.name ?? t('notifications.calendar.noCourt'), plan.clubName),
    url: publicUrl && publicUrl + linkTo({ screen: plan.screen, clubId: plan.clubId }),
  }));
  return icalendarOf(entries, moment.now, t('notifications.calendar.name'));
}
