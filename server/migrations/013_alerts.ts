import { sql } from 'kysely';

export const schema = sql`
  alter table notifications
    add column urgent boolean not null default false,
    add column awaits_answer boolean not null default false,
    add column past_at timestamptz;
  create index on notifications (club_id, type) where awaits_answer;
  create index on notifications (user_id) where awaits_answer;

  create table queued_mails (
    id uuid primary key default gen_random_uuid(),
    subject_id uuid,
    address text not null,
    mail jsonb not null,
    attempts integer not null default 0,
    due_at timestamptz not null,
    expires_at timestamptz not null
  );
  create index on queued_mails (due_at);
  create index on queued_mails (address);
  create index on queued_mails (subject_id);
`;
