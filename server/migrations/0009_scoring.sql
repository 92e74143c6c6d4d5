-- Up Migration

create type match_side as enum ('home', 'away');
create type match_event_type as enum (
  'goal', 'extra_player_goal', 'penalty_goal', 'exclusion', 'penalty_foul', 'misconduct',
  'violent_action', 'timeout', 'yellow_card', 'red_card', 'sprint_won', 'assist', 'steal',
  'missed_shot', 'save', 'shootout_goal', 'shootout_miss'
);

-- The scorer's device generates id and raises revision with each edit. A deleted event keeps its
-- row, so that a resend of an earlier revision cannot restore it.
create table match_events (
  match_id uuid not null references matches on delete cascade,
  id uuid not null,
  revision integer not null default 1,
  sequence integer not null,
  period integer not null,
  side match_side not null,
  cap_number integer check (cap_number between 1 and 20),
  type match_event_type not null,
  clock_seconds integer,
  is_deleted boolean not null default false,
  primary key (match_id, id)
);
create index on match_events (match_id) where type = 'save';

-- The one device that is scoring a match.
create table match_scorers (
  match_id uuid primary key references matches on delete cascade,
  device_id uuid not null,
  user_id uuid references user_profiles on delete set null,
  current_period integer not null default 1,
  updated_at timestamptz not null
);
