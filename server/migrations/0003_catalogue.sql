-- Up Migration

create type discipline as enum ('swimming', 'diving', 'water_polo');
create type program_stream as enum ('learn', 'competitive', 'non_competitive', 'interschool', 'national');

create table programs (
  id uuid primary key default gen_random_uuid(),
  discipline discipline not null,
  name text not null,
  stream program_stream not null,
  description text not null default '',
  is_taxable boolean not null,
  archived_at timestamptz
);

create table levels (
  id uuid primary key default gen_random_uuid(),
  program_id uuid not null references programs,
  "order" integer not null,
  name text not null,
  archived_at timestamptz
);
create index on levels (program_id, "order");

create table skills (
  id uuid primary key default gen_random_uuid(),
  level_id uuid not null references levels,
  "order" integer not null,
  name text not null,
  archived_at timestamptz
);
create index on skills (level_id, "order");

create table terms (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  archived_at timestamptz
);

create table term_closures (
  term_id uuid not null references terms on delete cascade,
  closure_date date not null,
  primary key (term_id, closure_date)
);

-- A closed class takes no new enrolments; a cancelled one does not run.
create table classes (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  program_id uuid not null references programs,
  level_id uuid references levels,
  term_id uuid not null references terms,
  coach_id uuid not null references user_profiles,
  weekday integer not null check (weekday between 1 and 7),
  start_time time not null,
  duration_min integer not null check (duration_min > 0),
  capacity integer not null check (capacity between 1 and 60),
  price_per_session_cents integer not null check (price_per_session_cents >= 0),
  min_age integer not null check (min_age >= 0),
  max_age integer not null check (max_age >= min_age),
  is_closed boolean not null default false,
  cancelled_at timestamptz,
  archived_at timestamptz,
  copied_from_class_id uuid references classes
);
create index on classes (term_id, weekday, start_time, id);
create unique index on classes (term_id, copied_from_class_id) where copied_from_class_id is not null;
create index on classes (coach_id, term_id) include (id);

create table class_sessions (
  id uuid primary key default gen_random_uuid(),
  class_id uuid not null references classes on delete cascade,
  session_date date not null,
  substitute_coach_id uuid references user_profiles on delete set null,
  cancelled_at timestamptz,
  unique (class_id, session_date)
);
create index on class_sessions (session_date);
create index on class_sessions (substitute_coach_id) where substitute_coach_id is not null;

create table camps (
  id uuid primary key default gen_random_uuid(),
  program_id uuid not null references programs,
  coach_id uuid references user_profiles,
  title text not null,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  start_time time not null,
  end_time time not null check (end_time > start_time),
  price_cents integer not null check (price_cents >= 0),
  capacity integer not null check (capacity between 1 and 60),
  min_age integer check (min_age >= 0),
  max_age integer check (max_age >= min_age),
  details text not null default '',
  what_to_bring text[] not null default '{}',
  is_closed boolean not null default false,
  cancelled_at timestamptz,
  archived_at timestamptz
);
create index on camps (end_date);
create index on camps (coach_id, end_date);
