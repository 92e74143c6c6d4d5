-- Up Migration

create type notification_category as enum ('news', 'events', 'classes', 'payments');
create type notification_subject_type as enum (
  'child', 'enrolment', 'class', 'camp', 'invoice', 'mandate', 'match', 'team', 'news_post', 'event'
);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  user_id uuid not null references user_profiles on delete cascade,
  category notification_category not null,
  title text not null,
  body text not null,
  subject_type notification_subject_type,
  subject_id uuid,
  created_at timestamptz not null,
  read_at timestamptz,
  check ((subject_type is null) = (subject_id is null))
);
create index on notifications (user_id, created_at, sequence);
create index on notifications (user_id) where read_at is null;
create index on notifications (subject_id);

-- A device is registered for as long as the session that registered it exists.
create table push_devices (
  device_token text primary key,
  user_id uuid not null references user_profiles on delete cascade,
  auth_token_hash text not null references auth_tokens on delete cascade
);
create index on push_devices (user_id);
create index on push_devices (auth_token_hash);

create type audience_type as enum ('everyone', 'program', 'class', 'team');

-- A message whose notifications are not all stored yet. Recipients are processed in ID order, and
-- last_recipient_id is the last one done. The row is deleted when none remains.
create table broadcasts (
  id uuid primary key default gen_random_uuid(),
  audience_type audience_type not null,
  audience_id uuid,
  sender_id uuid references user_profiles on delete set null,
  category notification_category not null,
  title text not null,
  body text not null,
  subject_type notification_subject_type,
  subject_id uuid,
  last_recipient_id uuid,
  check ((audience_type = 'everyone') = (audience_id is null)),
  check ((subject_type is null) = (subject_id is null))
);
