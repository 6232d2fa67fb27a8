import { sql } from 'kysely';

/**
 * 0.1.0 kept blocks among the bookings, cut into pieces around older blocks. Each gets back the time that older
 * blocks took from it, and no more, since any other gap may be a piece that the admin removed.
 */
const blocksOfFirstRelease = sql`
  insert into series (id, club_id, kind, weekly_until, created_at)
  select series_id, club_id,
    case when min(reason) in ('Rain', 'Lluvia', 'Pioggia') and weekly_until is null
      and count(distinct court_id) >= least(2, (select count(*) from courts where club_id = old.club_id and active))
    then 'weather' else 'block' end,
    weekly_until, min(created_at)
  from reservations as old where kind = 'block' group by series_id, club_id, weekly_until;

  with zones as materialized (
    select name from pg_timezone_names
  ), pieces as materialized (
    select reservations.*, tstzrange(starts_at, ends_at) as during, zone,
      min(starts_at at time zone zone) over (partition by series_id) as origin
    from reservations join (
      select id, coalesce((select name from zones where name = time_zone), 'UTC') as zone from clubs
    ) as club on club.id = club_id
    where kind = 'block'
  ), weeks as (
    select *, case when weekly_until is null then interval '0' else interval '7 days'
      * floor(extract(epoch from (starts_at at time zone zone) - origin + interval '12 hours') / 604800) end as shift
    from pieces
  ), plans as (
    select series_id, club_id, zone, min(created_at) as created_at, coalesce(min(reason), '') as reason,
      array_agg(distinct court_id) as court_ids, array_agg(distinct shift) as shifts,
      min((starts_at at time zone zone) - shift) as local_start, max((ends_at at time zone zone) - shift) as local_end
    from weeks group by series_id, club_id, zone
  ), asked as (
    select series_id, plans.club_id, reason, courts.id as court_id, unnest(own.during + older.during * wanted) as during
    from plans
    join courts on courts.id = any(court_ids) or (cardinality(court_ids) > 1 and courts.club_id = plans.club_id and active),
    lateral (
      select range_agg(tstzrange(least(starts_at, ends_at), ends_at)) as wanted from unnest(shifts) as shift,
      lateral (select (local_start + shift) at time zone zone, (local_end + shift) at time zone zone) as week (starts_at, ends_at)
    ) as every_week,
    lateral (
      select coalesce(range_agg(tstzrange(starts_at, ends_at)), '{}') as during from reservations
      where court_id = courts.id and status = 'confirmed' and series_id = plans.series_id
    ) as own,
    lateral (
      select coalesce(range_agg(tstzrange(starts_at, ends_at)), '{}') as during from reservations
      where court_id = courts.id and status = 'confirmed' and series_id is not null and created_at < plans.created_at
    ) as older
    where courts.id = any(court_ids) or older.during @> wanted
  )
  insert into block_times (club_id, series_id, starts_at, ends_at, reason, court_ids, block_ids)
  select club_id, series_id, lower(during), upper(during), reason, array_agg(court_id order by court_id),
    array_agg(coalesce((
      select id from reservations
      where court_id = asked.court_id and status = 'confirmed' and series_id = asked.series_id
        and tstzrange(starts_at, ends_at) && asked.during
      order by starts_at limit 1
    ), gen_random_uuid()) order by court_id)
  from asked group by club_id, series_id, during, reason;
`;

/**
 * Keeps bookings and blocks apart whoever writes them. Bookings share a lock that a block takes alone,
 * so of two that race, the second sees the first.
 */
const overlapGuards = sql`
  create function refuse_booking_over_block() returns trigger language plpgsql as $$ begin
    perform pg_advisory_xact_lock_shared(hashtextextended(new.club_id::text, 1));
    if exists (
      select from block_times
      where club_id = new.club_id and ends_at > new.starts_at and starts_at < new.ends_at
        and new.court_id = any(court_ids)
    ) then raise exclusion_violation using message = 'a booking overlaps a block', constraint = 'no_overlap';
    end if;
    return null;
  end $$;
  create constraint trigger booking_avoids_blocks
    after insert or update of court_id, starts_at, ends_at, status on reservations deferrable
    for each row when (new.status = 'confirmed') execute function refuse_booking_over_block();

  create function refuse_block_over_booking() returns trigger language plpgsql as $$ begin
    perform pg_advisory_xact_lock(hashtextextended(new.club_id::text, 1));
    if exists (
      select from reservations
      where club_id = new.club_id and starts_at > new.starts_at - interval '26 hours' and starts_at < new.ends_at
        and ends_at > new.starts_at and status = 'confirmed' and court_id = any(new.court_ids)
    ) then raise exclusion_violation using message = 'a block overlaps a booking', constraint = 'no_overlap';
    end if;
    return null;
  end $$;
  create constraint trigger block_avoids_bookings
    after insert or update of court_ids, starts_at, ends_at on block_times deferrable
    for each row execute function refuse_block_over_booking();
`;

export const schema = sql`
  alter table clubs
    add max_upcoming_bookings integer,
    add peak jsonb,
    add max_guests integer not null default 3,
    add logo_id uuid references images on delete set null,
    add logo_url text generated always as ('/api/logos/' || logo_id::text) stored;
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
    cancelled_booking_ids uuid[] not null default '{}',
    created_at timestamptz not null
  );
  create index on series (club_id);

  alter table events add series_id uuid references series;
  create index on events (series_id, starts_at) where series_id is not null;

  -- One row for a time on any number of courts: two years of weeks on a hundred courts are 105 rows.
  create table block_times (
    id uuid primary key default gen_random_uuid(),
    club_id uuid not null references clubs on delete cascade,
    series_id uuid references series on delete cascade,
    event_id uuid unique references events on delete cascade,
    starts_at timestamptz not null,
    ends_at timestamptz not null,
    court_ids uuid[] not null,
    block_ids uuid[] not null,
    reason text not null,
    version integer not null default 1,
    check (starts_at < ends_at),
    check ((series_id is null) <> (event_id is null)),
    check (cardinality(court_ids) = cardinality(block_ids))
  );
  create index on block_times (club_id, ends_at, starts_at);
  create index on block_times (series_id);

  create view blocks as
    select held.id, club_id, held.court_id, series_id, event_id, starts_at, ends_at, reason, version
    from block_times, unnest(block_ids, court_ids) as held (id, court_id);

  ${blocksOfFirstRelease}

  delete from reservations where kind = 'block';
  -- PostgreSQL named these checks. The second kept bookings out of a series.
  alter table reservations
    drop constraint reservations_kind_check,
    drop constraint reservations_check2,
    drop weekly_until,
    alter kind set default 'booking',
    add check (kind = 'booking'),
    add foreign key (series_id) references series;

  ${overlapGuards}
`;
