import { sql } from 'kysely';

export const schema = sql`
  create table roster_entries (
    id uuid primary key default gen_random_uuid(),
    club_id uuid not null references clubs on delete cascade,
    email text not null,
    address_digest text not null,
    name text not null,
    search_name text collate "C" not null,
    level text check (level in ('beginner', 'intermediate', 'advanced')),
    rating integer,
    user_id uuid references users,
    added_by uuid not null references users,
    mail_asked_by uuid references users,
    mails integer not null default 0,
    expires_at timestamptz not null,
    unique (email, club_id)
  );
  create index on roster_entries (club_id, search_name, id);
  create index on roster_entries (address_digest);
  create index on roster_entries (user_id, club_id) where user_id is not null;
  create index on roster_entries (club_id, mail_asked_by) where mail_asked_by is not null;
  create index on roster_entries (expires_at) where user_id is null;

  -- These outlive the entry and the club, so that starting again gets around no cap.
  create table roster_mails (
    club_id uuid not null,
    sender_id uuid not null references users,
    address_digest text,
    queued_at timestamptz not null
  );
  create index on roster_mails (club_id, queued_at);
  create index on roster_mails (sender_id, queued_at);
  create index on roster_mails (address_digest);
  create index on roster_mails (queued_at);

  create table roster_refusals (address_digest text primary key);
`;
