import { sql } from 'kysely';

export const schema = sql`
  -- The offsets by which the club's times were stored. None means Node's own rules, which 0.1.0 used.
  alter table clubs add column zone_offsets jsonb not null default '[]';

  -- Counts a club's pictures, and finds them when it closes.
  create index on images (club_id, created_at) where club_id is not null;

  -- Each entry of the audit log is announced to the club's admins.
  create index on memberships (club_id) where role = 'admin';
`;
