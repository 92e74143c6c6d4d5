-- Up Migration

-- Copies of the class's term, so that an index serves the lists of one term. Both are null for a
-- camp. The term of a class is fixed once it has an enrolment, and an invoice keeps its term when
-- the account is deleted. Only the two triggers write these columns.
alter table enrolments add column class_term_id uuid;
alter table invoices add column billed_term_id uuid;
create index on enrolments (class_term_id, created_at, id);
create index on enrolments (class_term_id, status, created_at, id);
create index on enrolments (child_id, class_term_id);
create index on invoices (billed_term_id, number);

create function set_enrolment_term() returns trigger language plpgsql as $$
begin
  new.class_term_id := (select term_id from classes where id = new.class_id);
  return new;
end $$;
create trigger set_term before insert or update of class_id on enrolments
for each row execute function set_enrolment_term();

create function set_invoice_term() returns trigger language plpgsql as $$
begin
  new.billed_term_id := (select class_term_id from enrolments where id = new.enrolment_id);
  return new;
end $$;
create trigger set_term before insert or update of enrolment_id on invoices
for each row when (new.enrolment_id is not null) execute function set_invoice_term();

-- A term's total is the sum of its rows. The triggers below only insert, so concurrent transactions
-- never wait for each other here; the merge_term_totals scan replaces a term's rows with their sum.
create table term_totals (
  term_id uuid not null,
  class_count integer not null default 0,
  capacity integer not null default 0,
  enrolled_count integer not null default 0,
  waiting_count integer not null default 0,
  held_count integer not null default 0,
  collected_cents bigint not null default 0
);
create index on term_totals (term_id);

-- Each function subtracts the old version of the row and adds the new one. old is null in an
-- insert, and new in a delete.

create function record_class_totals() returns trigger language plpgsql as $$
begin
  insert into term_totals (term_id, class_count, capacity)
  select term_id, sign, sign * capacity
  from (select -1 as sign, old.* union all select 1, new.*) as versions
  where term_id is not null and cancelled_at is null and archived_at is null;
  return null;
end $$;
create trigger record_totals
after insert or delete or update of term_id, capacity, cancelled_at, archived_at on classes
for each row execute function record_class_totals();

-- An unaccepted offer holds capacity, but the child still counts as waiting.
create function record_enrolment_totals() returns trigger language plpgsql as $$
begin
  insert into term_totals (term_id, enrolled_count, waiting_count, held_count)
  select class_term_id, sign * (start_date is not null)::int, sign * (start_date is null)::int,
    sign * (status <> 'waitlisted')::int
  from (select -1 as sign, old.* union all select 1, new.*) as versions
  where class_term_id is not null and status <> 'cancelled';
  return null;
end $$;
create trigger record_totals
after insert or delete or update of class_id, status, start_date on enrolments
for each row execute function record_enrolment_totals();

create function record_invoice_totals() returns trigger language plpgsql as $$
begin
  insert into term_totals (term_id, collected_cents)
  select billed_term_id, sign * (amount_cents - refunded_cents)
  from (select -1 as sign, old.* union all select 1, new.*) as versions
  where billed_term_id is not null and status = 'paid';
  return null;
end $$;
create trigger record_totals
after insert or delete or update of enrolment_id, status, amount_cents, refunded_cents on invoices
for each row execute function record_invoice_totals();
