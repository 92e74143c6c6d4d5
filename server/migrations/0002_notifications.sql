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
create index on notifications (user_id, sequence);
create index on notifications (user_id) where read_at is null;

-- A device is registered for as long as the session that registered it exists.
create table push_devices (
  device_token text primary key,
  user_id uuid not null references user_profiles on delete cascade,
  auth_token_hash text not null references auth_tokens on delete cascade
);
create index on push_devices (user_id);
create index on push_devices (auth_token_hash);
