import { sql } from 'kysely';

import { loadUser } from '../accounts/users';
import type { Moment, SignedIn } from '../context';

/** Other members appear as ids only, and never with what they keep private, such as a silent decline. */
const sections = (me: string) => ({
  signIns: sql`select method, created_at, expires_at from sessions where user_id = ${me}`,
  devices: sql`select platform, registered_at from devices
    where session_id in (select id from sessions where user_id = ${me})`,
  photos: sql`select replace(encode(bytes, 'base64'), E'\n', '') as base64, created_at
    from images where user_id = ${me}`,
  notifications: sql`select club_id, type, params, read_at, created_at from notifications
    where user_id = ${me} and type <> 'member.reported' order by seq`,
  memberships: sql`select club_id, name as club, role, status, rating, rated_matches, wins, losses, joined_at,
      created_by = user_id as founder
    from memberships join clubs on clubs.id = club_id where user_id = ${me}`,
  adminActions: sql`select club_id, action, reason, created_at from audit_entries
    where actor_id = ${me} order by seq`,
  bookings: sql`select r.id, r.club_id, name as court, starts_at, ends_at, status, is_open_session, reason, created_at
    from reservations r join courts on courts.id = court_id where owner_id = ${me} order by starts_at`,
  reasonsGiven: sql`select club_id, kind, starts_at, reason from reservations where reason_by = ${me}`,
  joinedSessions: sql`select booking_id, club_id, starts_at, ends_at, joined_at
    from booking_players join reservations on id = booking_id where user_id = ${me} order by starts_at`,
  watchedSlots: sql`select club_id, court_id, starts_at, ends_at from slot_watches where user_id = ${me}`,
  matches: sql`select id, m.club_id, format, side, sets, winner, status, m.played_at, recorded_by
    from match_players join matches m on id = match_id where user_id = ${me} order by m.played_at`,
  ratingChanges: sql`select match_id, rating_before, expected, k, change, applied_at from rating_changes
    where user_id = ${me} order by seq`,
  matchAnswers: sql`select match_id, move, reason, created_at from match_steps where actor_id = ${me}`,
  connections: sql`select club_id, from_id, to_id, status, created_at from connections
    where ${me} in (from_id, to_id) and status <> 'withdrawn'`,
  blockedMembers: sql`select club_id, to_id as user_id, created_at from member_blocks where from_id = ${me}`,
  invitations: sql`select club_id, kind, status, from_id, to_id, starts_at, note, created_at from invitations
    where from_id = ${me} or to_id = ${me} order by seq`,
  inviteLinks: sql`select club_id, uses, created_at, expires_at, revoked_at from invite_links
    where created_by = ${me}`,
  reports: sql`select club_id, to_id as user_id, reason, created_at from reports where from_id = ${me}`,
  dailySends: sql`select club_id, day, sent from daily_sends where user_id = ${me}`,
  teams: sql`select club_id, name, status, captain_id = user_id as captain
    from team_members join teams on id = team_id where user_id = ${me}`,
  registrations: sql`select club_id, title, starts_at, r.status, r.created_at
    from registration_players join registrations r on r.id = registration_id join events on events.id = event_id
    where user_id = ${me} order by starts_at`,
  news: sql`select club_id, title, body, published_at from news where author_id = ${me} order by seq`,
});

export type ExportSection = keyof ReturnType<typeof sections>;

export async function exportData({ db, userId, nowIso }: Moment & SignedIn) {
  const data: Record<string, unknown> = { exportedAt: nowIso, user: await loadUser(db, userId) };
  for (const [name, query] of Object.entries(sections(userId))) data[name] = (await query.execute(db)).rows;
  return data;
}
