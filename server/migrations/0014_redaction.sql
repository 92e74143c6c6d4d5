-- Up Migration

-- A deletion removes a name or mobile only from text written since it was entered. Null means that
-- it is unchanged since created_at.
alter table user_profiles
  add column name_changed_at timestamptz,
  add column mobile_changed_at timestamptz;
alter table children add column name_changed_at timestamptz;

-- Stored rows get the time of this migration.
alter table broadcasts add column created_at timestamptz not null default now();
alter table broadcasts alter column created_at drop default;

-- named_child_id is the child of another family whom the notification is about.
alter table notifications add column named_child_id uuid references children on delete cascade;
create index on notifications (named_child_id) where named_child_id is not null;

update notifications set named_child_id = children.id
from matches
join team_members on team_members.team_id in (matches.home_team_id, matches.away_team_id)
join children on children.id = team_members.child_id
where notifications.subject_id = matches.id
  and notifications.title = children.first_name || ' ' || children.last_name || ' can''t play';
