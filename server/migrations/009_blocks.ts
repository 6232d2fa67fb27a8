import { sql } from 'kysely';

export const schema = sql`
  alter table clubs
    add max_upcoming_bookings integer,
    add peak jsonb,
    add max_guests integer not null default 3,
    add logo_id uuid references images on delete set null,
    add logo_url text generated always as ('/api/images/' || logo_id::text) stored;
  create index on clubs (logo_id) where logo_id is not null;
  create index on clubs (created_by);

  alter table courts
    add indoor boolean not null default false,
    add hours jsonb not null default '[]';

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
