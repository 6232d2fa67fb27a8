import { sql } from 'kysely';

export const schema = sql`
  create table series (
    id uuid primary key default gen_random_uuid(),
    club_id uuid not null references clubs on delete cascade,
    kind text not null check (kind in ('booking', 'block', 'weather', 'event')),
    weekly_until date,
    created_at timestamptz not null
  );
  create index on series (club_id);

  -- A booking may be in a series too. The check's name is the one that PostgreSQL gave it.
  alter table reservations drop constraint reservations_check2;
`;
