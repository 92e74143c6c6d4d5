-- Up Migration

-- Exactly one row. An empty school_name means that no administrator has saved the settings yet.
create table settings (
  is_singleton boolean primary key default true check (is_singleton),
  school_name text not null default '',
  venue_name text not null default '',
  venue_address text not null default '',
  venue_latitude double precision check (venue_latitude between -90 and 90),
  venue_longitude double precision check (venue_longitude between -180 and 180),
  time_zone text not null default 'Australia/Sydney',
  contact_email text not null default '',
  contact_phone text not null default '',
  abn text not null default '',
  enrolment_terms text not null default ''
);
insert into settings default values;

create type user_role as enum ('parent', 'coach', 'admin');

-- full_name and the contact columns are empty until Profile Setup.
create table user_profiles (
  id uuid primary key default gen_random_uuid(),
  role user_role not null default 'parent',
  email text not null unique check (email = lower(email)),
  email_confirmed_at timestamptz,
  password_hash text,
  full_name text not null default '',
  mobile text not null default '',
  emergency_name text not null default '',
  emergency_phone text not null default '',
  notify_news boolean not null default true,
  notify_events boolean not null default true,
  notify_classes boolean not null default true,
  notify_payments boolean not null default true,
  -- Keeps Profile Setup complete for a parent who deletes their only child.
  has_deleted_child boolean not null default false,
  deactivated_at timestamptz,
  created_at timestamptz not null
);
create index on user_profiles (role) where role <> 'parent';

create table auth_tokens (
  token_hash text primary key,
  user_id uuid not null references user_profiles on delete cascade,
  last_used_at timestamptz not null
);
create index on auth_tokens (user_id);
create index on auth_tokens (last_used_at);

create type swimming_ability as enum ('none', 'beginner', 'intermediate', 'advanced');

create table children (
  id uuid primary key default gen_random_uuid(),
  parent_id uuid not null references user_profiles on delete cascade,
  first_name text not null,
  last_name text not null,
  dob date not null,
  medical_notes text,
  swimming_ability swimming_ability not null,
  created_at timestamptz not null
);
create index on children (parent_id);

create type audit_action as enum (
  'refund', 'void', 'move', 'cancel_enrolment', 'cancel_session', 'cancel_class', 'cancel_camp',
  'role_change', 'deactivate', 'reactivate', 'correct_result', 'adjust_points'
);

-- family_id is the parent whom the entry concerns; its reason is erased with that account.
create table audit_entries (
  id uuid primary key default gen_random_uuid(),
  action audit_action not null,
  actor_id uuid references user_profiles on delete set null,
  subject_id uuid not null,
  family_id uuid references user_profiles on delete set null,
  summary text not null,
  reason text not null,
  created_at timestamptz not null
);
create index on audit_entries (subject_id);
create index on audit_entries (actor_id);
create index on audit_entries (family_id);
create index on audit_entries (created_at, id);
