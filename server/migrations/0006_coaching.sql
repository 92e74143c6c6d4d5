-- Up Migration

-- present is null when a coach has cleared the mark; the row stays so that a replay cannot restore it.
create table attendance (
  class_id uuid not null,
  child_id uuid not null references children on delete cascade,
  session_date date not null,
  present boolean,
  marked_by uuid references user_profiles on delete set null,
  marked_at timestamptz not null,
  primary key (class_id, session_date, child_id),
  foreign key (class_id, session_date) references class_sessions (class_id, session_date)
);
create index on attendance (child_id);

create table assessments (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  child_id uuid not null references children on delete cascade,
  level_id uuid not null references levels,
  note text,
  promoted_to_level_id uuid references levels,
  coach_id uuid references user_profiles on delete set null,
  created_at timestamptz not null
);
create index on assessments (child_id, sequence);

-- The skills that an assessment changed. A skill's state is its row in the latest assessment.
create table assessment_skills (
  assessment_id uuid not null references assessments on delete cascade,
  skill_id uuid not null references skills,
  is_achieved boolean not null,
  primary key (assessment_id, skill_id)
);
