import { sql } from 'kysely';

export const schema = sql`
  alter table reservations
    add guest_count integer not null default 0,
    add guest_names text[],
    add level text check (level in ('beginner', 'intermediate', 'advanced')),
    add note text,
    add by_admin boolean not null default false,
    add moved_at timestamptz,
    add series_week integer,
    add awaits_regulars boolean not null default false,
    add opens_day_before boolean not null default false;
  create index on reservations (series_id, starts_at) where series_week is not null;
  create index on reservations (starts_at) where awaits_regulars;
  create index on reservations (starts_at) where opens_day_before;
  create index on reservations (ends_at) where guest_names is not null;

  create table series_regulars (
    series_id uuid not null references series on delete cascade,
    user_id uuid not null references users,
    primary key (series_id, user_id)
  );
  create index on series_regulars (user_id);

  create table booking_removals (
    booking_id uuid not null references reservations on delete cascade,
    user_id uuid not null references users,
    primary key (booking_id, user_id)
  );
  create index on booking_removals (user_id);

  alter table slot_watches add told_of_place boolean not null default false;
`;
