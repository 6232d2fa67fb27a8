import { sql } from 'kysely';

export const schema = sql`
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text unique,
    email_proven_at timestamptz,
    password_hash text,
    display_name text not null,
    search_name text collate "C" not null,
    photo_id uuid,
    level text not null default 'beginner' check (level in ('beginner', 'intermediate', 'advanced')),
    language text not null default 'en',
    invites_from_connections_only boolean not null default false,
    muted_notifications text[] not null default '{}',
    created_at timestamptz not null,
    deletion_requested_at timestamptz,
    check ((email is null) = (deletion_requested_at is not null))
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    method text not null check (method in ('password', 'code')),
    created_at timestamptz not null,
    expires_at timestamptz not null
  );
  create index on sessions (user_id);

  create table sign_in_codes (
    email text primary key,
    code_hash text not null,
    tries integer not null,
    expires_at timestamptz not null
  );

  create table idempotent_replies (
    user_id uuid not null references users,
    key text not null,
    request_hash text not null,
    reply text not null,
    created_at timestamptz not null,
    primary key (user_id, key)
  );
`;
