import { sql } from 'kysely';

import type { clubData } from '@/lib/i18n/en/clubData';
import type { Translator } from '@/lib/i18n/translator';
import { clockOf, dayOf } from '@/lib/rules/clubTime';
import { minutesOf } from '@/lib/rules/ranges';
import type { TimeRange } from '@/types/bookings';
import type { Role } from '@/types/clubs';
import { FORMER_MEMBER } from '@/types/constants';
import type { Division, Level } from '@/types/people';

import type { ClubReading } from '../../platform/context';
import { isoText, manyRows } from '../../platform/database/manyRows';
import { addressForAdmins } from '../members';

const PAGE_ROWS = 1000;
const BEFORE_ALL_IDS = '00000000-0000-0000-0000-000000000000';

type Cell = string | number | null;
type Header = keyof typeof clubData.columns;

/** A page at a time, the header first. */
export type Sheet = (reading: ClubReading, text: Translator, period: TimeRange) => AsyncGenerator<Cell[][]>;

/** Reads rows in order of `key` and `id`, page by page, so that neither memory nor the database is held. */
async function* sheetOf<Row extends { key: string; id: string }>(
  { db }: ClubReading,
  { t }: Translator,
  firstKey: string,
  rowsAfter: (key: string, id: string) => Parameters<typeof manyRows>[1],
  columns: Partial<Record<Header, (row: Row) => Cell>>,
) {
  const headers = Object.keys(columns).filter((name): name is Header => name in columns);
  yield [headers.map((name) => t(`admin.data.columns.${name}`))];
  const cells = Object.values(columns);
  for (let last: Pick<Row, 'key' | 'id'> | undefined = { key: firstKey, id: BEFORE_ALL_IDS }; last;) {
    const rows: Row[] = await manyRows(db, sql`${rowsAfter(last.key, last.id)} limit ${sql.lit(PAGE_ROWS)}`);
    yield rows.map((row) => cells.map((cellOf) => cellOf(row)));
    last = rows[PAGE_ROWS - 1];
  }
}

const namesIn = ({ t }: Translator, names: string[]) =>
  names.map((name) => (name === FORMER_MEMBER ? t('common.formerMember') : name)).join(' / ');

interface MemberRow {
  key: string;
  id: string;
  name: string;
  email: string | null;
  role: Role;
  level: Level;
  division: Division | null;
  rating: number;
  wins: number;
  losses: number;
  joined: string | null;
}

export const members: Sheet = (reading, text) => {
  const { club } = reading;
  const { t } = text;
  return sheetOf<MemberRow>(
    reading,
    text,
    '',
    (key, id) => sql`
      select search_name as key, id, display_name as name, ${addressForAdmins} as email, role, level, division,
        rating, wins, losses, ${isoText('joinedAt')} as joined
      from memberships join users on users.id = user_id
      where club_id = ${club.id} and status = 'active' and (search_name, id) > (${key}, ${id}::uuid)
      order by search_name, id`,
    {
      name: ({ name }) => name,
      email: ({ email }) => email,
      role: ({ role }) => t(`admin.data.roles.${role}`),
      level: ({ level }) => t(`common.levels.${level}`),
      division: ({ division }) => division && t(`account.divisions.${division}`),
      rating: ({ rating }) => rating,
      wins: ({ wins }) => wins,
      losses: ({ losses }) => losses,
      joined: ({ joined }) => joined && dayOf(joined, club.timeZone),
    },
  );
};

interface BookingRow {
  key: string;
  id: string;
  end: string;
  court: string;
  owner: string;
  players: string[];
  guests: number;
  status: 'confirmed' | 'cancelled';
}

export const bookings: Sheet = (reading, text, period) => {
  const { id: clubId, timeZone } = reading.club;
  return sheetOf<BookingRow>(
    reading,
    text,
    period.start,
    (key, id) => sql`
      select ${isoText('startsAt')} as key, id, ${isoText('endsAt')} as "end", status, guest_count as guests,
        (select name from courts where id = court_id) as court,
        (select display_name from users where id = owner_id) as owner,
        array(select display_name from booking_players join users on users.id = user_id
          where booking_id = reservations.id order by seq) as players
      from reservations
      where club_id = ${clubId} and owner_id is not null and starts_at >= ${key} and starts_at < ${period.end}
        and (starts_at, id) > (${key}::timestamptz, ${id}::uuid)
      order by starts_at, id`,
    {
      date: ({ key }) => dayOf(key, timeZone),
      start: ({ key }) => clockOf(key, timeZone),
      end: ({ end }) => clockOf(end, timeZone),
      minutes: ({ key, end }) => minutesOf({ start: key, end }),
      court: ({ court }) => court,
      owner: ({ owner }) => namesIn(text, [owner]),
      players: ({ players }) => namesIn(text, players),
      guests: ({ guests }) => guests,
      status: ({ status }) => text.t(`admin.data.bookingStatuses.${status}`),
    },
  );
};

interface MatchRow {
  key: string;
  id: string;
  sideA: string[];
  sideB: string[];
  sets: { a: number; b: number }[];
  winner: 'A' | 'B';
  status: 'pending' | 'confirmed' | 'disputed' | 'void';
}

const playersOn = (side: 'A' | 'B') => sql`array(
  select display_name from match_players join users on users.id = user_id
  where match_id = matches.id and side = ${side} order by seat)`;

export const matches: Sheet = (reading, text, period) => {
  const { id: clubId, timeZone } = reading.club;
  return sheetOf<MatchRow>(
    reading,
    text,
    period.start,
    (key, id) => sql`
      select ${isoText('playedAt')} as key, id, sets, winner, status,
        ${playersOn('A')} as "sideA", ${playersOn('B')} as "sideB"
      from matches
      where club_id = ${clubId} and played_at >= ${key} and played_at < ${period.end}
        and (played_at, id) > (${key}::timestamptz, ${id}::uuid)
      order by played_at, id`,
    {
      date: ({ key }) => dayOf(key, timeZone),
      time: ({ key }) => clockOf(key, timeZone),
      sideA: ({ sideA }) => namesIn(text, sideA),
      sideB: ({ sideB }) => namesIn(text, sideB),
      // With a hyphen, Excel would take 21-3 for a date.
      score: ({ sets }) => sets.map(({ a, b }) => `${a}–${b}`).join(' '),
      winner: ({ winner }) => winner,
      status: ({ status }) => text.t(`admin.data.matchStatuses.${status}`),
    },
  );
};
