import { sql } from 'kysely';

export const schema = sql`
  alter table notifications
    add column urgent boolean not null default false,
    add column awaits_answer boolean not null default false,
    add column past_at timestamptz;
  create index on notifications (club_id, type) where awaits_answer;
  create index on notifications (user_id) where awaits_answer;

  -- Until now a question's row did not know of its answer. Only the latest asking can still be open.
  with asked as (
    select id, user_id, (params ->> 'start')::timestamptz as past_at,
      row_number() over (partition by user_id, club_id, type, params order by seq desc) = 1 and case type
        when 'invitation.received' then exists (
          select from invitations where id = (params ->> 'invitationId')::uuid and status = 'pending')
        when 'connection.requested' then exists (
          select from connections where club_id = told.club_id and from_id = (params ->> 'actorId')::uuid
            and to_id = told.user_id and status = 'requested' and declined_at is null)
        when 'team.invited' then exists (
          select from team_members
          where team_id = (params ->> 'teamId')::uuid and user_id = told.user_id and status = 'pending')
        when 'membership.requested' then exists (
          select from memberships
          where club_id = told.club_id and user_id = (params ->> 'actorId')::uuid and status = 'pending')
        when 'member.reported' then exists (
          select from reports
          where club_id = told.club_id and to_id = (params ->> 'userId')::uuid and closed_at is null)
        else exists (
          select from matches where id = (params ->> 'matchId')::uuid
            and status = case type when 'match.toConfirm' then 'pending' else 'disputed' end)
      end as is_open
    from notifications as told
    where type in ('invitation.received', 'connection.requested', 'team.invited', 'membership.requested',
      'member.reported', 'match.toConfirm', 'match.toRule'))
  update notifications
  set awaits_answer = is_open, past_at = asked.past_at,
    read_at = case when is_open then read_at else coalesce(read_at, created_at) end
  from asked where (notifications.id, notifications.user_id) = (asked.id, asked.user_id);

  alter table devices
    drop constraint devices_platform_check,
    add check (platform in ('ios', 'android', 'web')),
    add keys jsonb,
    add sandbox boolean not null default false,
    add pushed_at timestamptz,
    add push_failed boolean not null default false,
    add check ((platform = 'web') = (keys is not null));

  create table push_keys (
    is_current boolean primary key default true check (is_current),
    public_key text not null,
    private_key text not null
  );

  drop table claimed_pushes;
  drop index notifications_created_at_idx;

  -- A notice that has no deliveries yet. One row stands for all its readers, so news stays quick to publish.
  create table unsent_notices (notification_id uuid primary key);

  -- No foreign keys: sending would then lock against signing out and deletion. A row whose notice or device
  -- has gone is dropped when it falls due.
  create table deliveries (
    id uuid primary key default gen_random_uuid(),
    channel text not null check (channel in ('browser', 'gateway', 'mail')),
    notification_id uuid not null,
    user_id uuid not null,
    device_id uuid,
    urgent boolean not null,
    attempts integer not null default 0,
    due_at timestamptz not null,
    expires_at timestamptz not null
  );
  create index on deliveries (channel, due_at);
  create index on deliveries (user_id, notification_id);

  alter table sent_reminders drop constraint sent_reminders_pkey, add primary key (user_id, subject_id, starts_at);

  alter table news add pinned_until timestamptz;
  create index on news (club_id, pinned_until) where pinned_until is not null;

  create table calendar_feeds (
    user_id uuid primary key references users,
    token text not null unique,
    created_at timestamptz not null
  );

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
