import { sql } from 'kysely';

export const schema = sql`
  create table devices (
    id uuid primary key default gen_random_uuid(),
    session_id uuid not null unique references sessions on delete cascade,
    token text not null unique,
    platform text not null check (platform in ('ios', 'android')),
    registered_at timestamptz not null
  );

  -- Whichever server inserts a row sends that push.
  create table claimed_pushes (
    id uuid primary key default gen_random_uuid(),
    device_id uuid not null references devices on delete cascade,
    notification_id uuid not null,
    claimed_at timestamptz not null,
    unique (device_id, notification_id)
  );
  create index on claimed_pushes (claimed_at);
  create index on notifications (created_at);

  -- The subject is a booking or an event.
  create table sent_reminders (
    user_id uuid not null references users,
    subject_id uuid not null,
    club_id uuid not null references clubs on delete cascade,
    starts_at timestamptz not null,
    primary key (user_id, subject_id)
  );
  create index on sent_reminders (starts_at);
  create index on reservations (starts_at) where kind = 'booking';
`;
