-- Up Migration

create type tie_break as enum ('head_to_head', 'goal_difference', 'percentage');

create table competitions (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  age_cutoff_date date not null,
  max_age integer not null,
  period_count integer not null default 4,
  period_duration_min integer not null default 6,
  sheet_player_limit integer not null default 13,
  personal_foul_limit integer not null default 3,
  timeout_limit integer not null default 1,
  has_regular_shootout boolean not null default false,
  win_points integer not null default 3,
  draw_points integer not null default 1,
  loss_points integer not null default 0,
  shootout_win_points integer not null default 2,
  shootout_loss_points integer not null default 1,
  forfeit_points integer not null default 0,
  forfeit_goals integer not null default 5,
  bye_points integer not null default 0,
  tie_break tie_break not null default 'head_to_head',
  finalist_count integer not null default 4,
  archived_at timestamptz
);

-- name is the name on the ladder. The school's own teams also have a squad_name, such as "15A Girls".
create table teams (
  id uuid primary key default gen_random_uuid(),
  competition_id uuid not null references competitions,
  name text not null,
  squad_name text,
  coach_id uuid references user_profiles,
  check ((squad_name is null) = (coach_id is null))
);
create unique index on teams (competition_id, lower(name));
create index on teams (coach_id);

create table team_classes (
  team_id uuid not null references teams on delete cascade,
  class_id uuid not null references classes,
  primary key (team_id, class_id)
);

create table venues (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  address text not null default '',
  archived_at timestamptz
);
create unique index on venues (lower(name));

create type match_stage as enum ('regular', 'semi_final', 'final');
create type match_status as enum ('scheduled', 'live', 'final', 'postponed', 'cancelled', 'forfeit', 'bye');

-- A bye has no away team. home_goals and away_goals hold the locked result of a final or forfeit match.
create table matches (
  id uuid primary key default gen_random_uuid(),
  competition_id uuid not null references competitions,
  round integer not null check (round > 0),
  stage match_stage not null default 'regular',
  home_team_id uuid not null references teams,
  away_team_id uuid references teams check (away_team_id <> home_team_id),
  venue_id uuid references venues,
  starts_at timestamptz not null,
  arrives_at timestamptz,
  bus_departs_at timestamptz,
  notes text not null default '',
  status match_status not null default 'scheduled',
  home_goals integer check (home_goals >= 0),
  away_goals integer check (away_goals >= 0),
  shootout_winner_id uuid references teams,
  forfeit_team_id uuid references teams,
  check ((status = 'bye') = (away_team_id is null)),
  check ((status in ('final', 'forfeit')) = (home_goals is not null and away_goals is not null)),
  check ((status = 'forfeit') = (forfeit_team_id is not null))
);
create index on matches (competition_id, starts_at);
create index on matches (home_team_id, starts_at);
create index on matches (away_team_id, starts_at);
create index on matches (starts_at);

create table points_adjustments (
  id uuid primary key default gen_random_uuid(),
  team_id uuid not null references teams on delete cascade,
  points integer not null check (points <> 0),
  reason text not null,
  created_at timestamptz not null
);
create index on points_adjustments (team_id);
