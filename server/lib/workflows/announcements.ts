import type { Announcement } from '../platform/changes/triggers';
import type { Tables } from '../platform/database/tables';

const clubOf = (table: string, column: string) => `select club_id from ${table} where id = it.${column}`;
const clubsOf = (userId: string) =>
  `select club_id from memberships where memberships.user_id = ${userId} and status in ('active', 'pending')`;
const adminsOf = (clubId: string) =>
  `select user_id from memberships where club_id = ${clubId} and role = 'admin'`;
const ADMINS = adminsOf('it.club_id');
const PAIR = 'values (it.from_id), (it.to_id)';
const NONE = 'null::uuid';

const toUser = (topics: Announcement['topics'], userId = 'it.user_id'): Announcement => ({
  topics,
  clubs: clubsOf(userId),
  id: NONE,
  concerns: `select ${userId}`,
  isPrivate: true,
});

/** A row that replies show as a part of its parent. */
const partOf = (table: string, column: string, topics: Announcement['topics']): Announcement => ({
  topics,
  clubs: clubOf(table, column),
  id: `it.${column}`,
});

const onBooking = (id: string) => `select owner_id from reservations where id = ${id}
  union all select user_id from booking_players where booking_id = ${id}`;
const aroundGame = (agreedMatchId: string, bookingId: string) => `${onBooking(bookingId)}
  union all select user_id from agreed_match_players where agreed_match_id = ${agreedMatchId}
  union all select to_id from invitations where agreed_match_id = ${agreedMatchId} or booking_id = ${bookingId}`;
const inMatch = (id: string) => `select user_id from match_players where match_id = ${id}`;
const inRotation = (id: string) => `select started_by from rotations where id = ${id}
  union all select user_id from rotation_players where rotation_id = ${id}`;
const inTeam = (id: string) => `select user_id from team_members where team_id = ${id}`;

/** What a write to each table announces. */
export const announcements = {
  users: [
    {
      topics: ['people'],
      clubs: 'select club_id from memberships where user_id = it.id',
      columns: ['id', 'display_name', 'photo_id', 'level', 'division', 'invites_from_connections_only'],
      on: ['update'],
    },
    { ...toUser(['me'], 'it.id'), on: ['update'] },
  ],
  sessions: [{ ...toUser(['me']), on: ['delete'] }],
  devices: [
    {
      ...toUser(['me'], '(select user_id from sessions where id = it.session_id)'),
      columns: ['id', 'session_id', 'push_failed'],
    },
  ],
  calendarFeeds: [toUser(['me'])],
  clubs: [{ topics: ['club'], clubs: 'select it.id', on: ['update', 'delete'] }],
  memberships: [
    { topics: ['members'], id: 'it.user_id', columns: ['user_id', 'club_id', 'status', 'role'] },
    {
      topics: ['members'],
      id: 'it.user_id',
      columns: ['user_id', 'club_id', 'join_note', 'share_email'],
      concerns: ADMINS,
      isPrivate: true,
      on: ['update'],
    },
    { ...toUser(['me']), columns: ['user_id', 'club_id', 'share_email'], on: ['update'] },
    {
      topics: ['ratings'],
      id: 'it.user_id',
      columns: ['user_id', 'club_id', 'rating', 'rated_matches', 'starting_rating'],
      on: ['update'],
    },
  ],
  // A new row travels whole in `notification.created`.
  notifications: [{ ...toUser(['notifications']), on: ['update', 'delete'] }],
  rosterEntries: [{ topics: ['roster'], concerns: ADMINS, isPrivate: true }],
  auditEntries: [{ topics: ['audit'], concerns: ADMINS, isPrivate: true }],

  courts: [{ topics: ['club', 'grid'] }],
  series: [{ topics: ['bookings'], on: ['update'] }],
  seriesRegulars: [{ ...partOf('series', 'series_id', ['bookings']), concerns: 'select it.user_id' }],
  blockTimes: [{ topics: ['blocks'], id: 'coalesce(it.event_id, it.id)' }],
  // A new row travels whole in `slot.changed`.
  reservations: [{ topics: ['bookings'], concerns: onBooking('it.id'), on: ['update', 'delete'] }],
  bookingPlayers: [
    {
      ...partOf('reservations', 'booking_id', ['bookings']),
      concerns: `select it.user_id union all ${onBooking('it.booking_id')}`,
    },
  ],
  slotWatches: [toUser(['watches'])],

  matches: [{ topics: ['matches'], concerns: inMatch('it.id'), on: ['update', 'delete'] }],
  matchPlayers: [{ topics: ['matches'], id: 'it.match_id', concerns: 'select it.user_id' }],
  matchSteps: [partOf('matches', 'match_id', ['matches'])],
  matchRatings: [{ topics: ['matches'], id: 'it.match_id', concerns: 'select unnest(it.player_ids)' }],

  rotations: [{ topics: ['rotations'], concerns: inRotation('it.id') }],
  rotationPlayers: [
    {
      ...partOf('rotations', 'rotation_id', ['rotations']),
      concerns: `select it.user_id union all ${inRotation('it.rotation_id')}`,
    },
  ],
  rotationGames: [
    { ...partOf('rotations', 'rotation_id', ['rotations']), concerns: inRotation('it.rotation_id') },
  ],

  connections: [
    {
      topics: ['connections'],
      id: NONE,
      // A decline is silent.
      concerns: `select it.to_id union all select it.from_id where it.declined_at is null or it.status <> 'requested'`,
      isPrivate: true,
    },
  ],
  memberBlocks: [{ topics: ['connections'], id: NONE, concerns: PAIR, isPrivate: true }],
  invitations: [
    {
      topics: ['invitations'],
      concerns: `${PAIR} union all ${aroundGame('it.agreed_match_id', 'it.booking_id')}`,
      isPrivate: true,
    },
    // Anyone with the link can open an agreed match.
    { topics: ['agreedMatches'], id: 'it.agreed_match_id', where: 'it.agreed_match_id is not null' },
  ],
  agreedMatches: [{ topics: ['agreedMatches'], concerns: aroundGame('it.id', 'it.booking_id') }],
  agreedMatchPlayers: [
    {
      topics: ['agreedMatches'],
      id: 'it.agreed_match_id',
      concerns: `select it.user_id union all ${aroundGame('it.agreed_match_id', NONE)}`,
    },
  ],
  offeredTimes: [
    { topics: ['agreedMatches'], id: 'it.agreed_match_id', concerns: aroundGame('it.agreed_match_id', NONE) },
  ],
  inviteLinks: [
    { topics: ['inviteLinks'], concerns: `select it.created_by union all ${ADMINS}`, isPrivate: true },
  ],
  reports: [{ topics: ['reports'], concerns: `${ADMINS} and user_id <> it.to_id`, isPrivate: true }],

  teams: [{ topics: ['teams'], concerns: inTeam('it.id') }],
  teamMembers: [
    {
      ...partOf('teams', 'team_id', ['teams']),
      concerns: `select it.user_id union all ${inTeam('it.team_id')}`,
    },
  ],
  events: [{ topics: ['events'] }],
  registrations: [partOf('events', 'event_id', ['events'])],
  registrationPlayers: [
    {
      topics: ['events'],
      clubs:
        'select club_id from events where id = (select event_id from registrations where id = it.registration_id)',
      id: '(select event_id from registrations where id = it.registration_id)',
      concerns: 'select it.user_id',
    },
  ],
  news: [{ topics: ['news'] }],

  // Views, and tables that no screen shows but through the rows above.
  blocks: [],
  bookingRemovals: [],
  countedTries: [],
  dailySends: [],
  deliveries: [],
  idempotentReplies: [],
  images: [],
  pushKeys: [],
  queuedMails: [],
  ratingChanges: [],
  ratingReplays: [],
  resultQuestions: [],
  rosterMails: [],
  rosterRefusals: [],
  sentReminders: [],
  signInCodes: [],
  unsentNotices: [],
} satisfies Record<keyof Tables, Announcement[]>;
