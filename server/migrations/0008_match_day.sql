-- Up Migration

-- ended_at is null for a current member.
create table team_members (
  team_id uuid not null references teams on delete cascade,
  child_id uuid not null references children on delete cascade,
  joined_at timestamptz not null,
  ended_at timestamptz,
  primary key (team_id, child_id)
);
create index on team_members (child_id);

create table match_availabilities (
  match_id uuid not null references matches on delete cascade,
  child_id uuid not null references children on delete cascade,
  is_available boolean not null,
  reason text,
  takes_bus boolean not null default false,
  replied_at timestamptz not null,
  primary key (match_id, child_id)
);
create index on match_availabilities (child_id);

-- published_at is null while the sheet is a draft that only staff see.
create table team_sheets (
  match_id uuid not null references matches on delete cascade,
  team_id uuid not null references teams,
  published_at timestamptz,
  primary key (match_id, team_id)
);
create index on team_sheets (team_id);

-- child_id becomes null when the child is deleted, so the match totals stay without the name.
create table team_sheet_players (
  match_id uuid not null,
  team_id uuid not null,
  cap_number integer not null check (cap_number between 1 and 20),
  child_id uuid references children on delete set null,
  is_goalkeeper boolean not null default false,
  is_captain boolean not null default false,
  primary key (match_id, team_id, cap_number),
  foreign key (match_id, team_id) references team_sheets on delete cascade,
  unique (child_id, match_id)
);

create type stand_down_reason as enum ('injury', 'concussion');

-- A stand-down applies in every team of the child, up to and including end_date.
create table stand_downs (
  child_id uuid primary key references children on delete cascade,
  reason stand_down_reason not null,
  note text not null default '',
  end_date date not null
);

-- starts_at is part of the key, so a match that moves is reminded again.
create table match_reminders (
  match_id uuid not null references matches on delete cascade,
  child_id uuid not null references children on delete cascade,
  starts_at timestamptz not null,
  primary key (match_id, child_id, starts_at)
);
create index on match_reminders (child_id);

-- is_present is null when a coach has cleared the mark; the row stays so that a replay cannot restore it.
create table match_attendance (
  match_id uuid not null references matches on delete cascade,
  child_id uuid not null references children on delete cascade,
  is_present boolean,
  marked_at timestamptz not null,
  primary key (match_id, child_id)
);
create index on match_attendance (child_id);
