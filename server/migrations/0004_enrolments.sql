-- Up Migration

create type enrolment_status as enum ('pending_payment', 'active', 'waitlisted', 'cancelled', 'completed');
create type pending_reason as enum ('awaiting_mandate', 'waitlist_offer', 'payment_failed', 'awaiting_card');
create type cancellation_reason as enum (
  'by_parent', 'by_admin', 'moved', 'offer_declined', 'offer_expired', 'card_hold_expired',
  'non_payment', 'offering_cancelled', 'offering_ended'
);

-- The child is on the roster from start_date, inclusive, to end_date, exclusive. start_date is null
-- for a waitlist entry, an unaccepted offer and a card hold; end_date is null unless the child left.
-- The waitlist_pos values of one class or camp run from 1 with no gap.
create table enrolments (
  id uuid primary key default gen_random_uuid(),
  child_id uuid not null references children on delete cascade,
  class_id uuid references classes,
  camp_id uuid references camps,
  status enrolment_status not null,
  pending_reason pending_reason,
  pending_until timestamptz,
  waitlist_pos integer,
  cancellation_reason cancellation_reason,
  start_date date,
  end_date date,
  created_at timestamptz not null,
  check (num_nonnulls(class_id, camp_id) = 1),
  check ((status = 'pending_payment') = (pending_reason is not null)),
  check ((status = 'waitlisted') = (waitlist_pos is not null))
);
create unique index on enrolments (child_id, class_id) where status in ('pending_payment', 'active', 'waitlisted');
create unique index on enrolments (child_id, camp_id) where status in ('pending_payment', 'active', 'waitlisted');
create index on enrolments (class_id, status);
create index on enrolments (camp_id, status) where camp_id is not null;
create index on enrolments (pending_until) where pending_until is not null;
create index on enrolments (created_at, id);

create table absence_reports (
  session_id uuid not null references class_sessions on delete cascade,
  child_id uuid not null references children on delete cascade,
  created_at timestamptz not null,
  primary key (session_id, child_id)
);
create index on absence_reports (child_id);
