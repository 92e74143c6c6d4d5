-- Up Migration

create type mandate_status as enum ('pending', 'active', 'failed', 'revoked');

-- A parent with no row has the mandate status "none".
create table mandates (
  id uuid primary key default gen_random_uuid(),
  parent_id uuid references user_profiles on delete set null,
  provider_customer_id text not null,
  provider_method_id text not null unique,
  last4 text,
  status mandate_status not null,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create unique index on mandates (parent_id) where status in ('pending', 'active');
create index on mandates (parent_id, created_at);

create type invoice_status as enum ('draft', 'processing', 'paid', 'failed', 'refunded', 'void');
create type payment_method as enum ('direct_debit', 'card');
create type payment_failure_reason as enum (
  'insufficient_funds', 'account_closed', 'no_such_account', 'debit_not_authorised',
  'card_declined', 'no_mandate', 'other'
);

-- The descriptive and seller columns are copies, so that later edits leave a receipt unchanged.
-- refunded_cents counts pending and sent refunds. deferred_refund_cents is owed to the family on an
-- invoice that is not collected, and becomes a refund if it is. confirmed_session_count is the
-- length of charged_dates at enrolment; it is null until a draft is repriced.
create table invoices (
  id uuid primary key default gen_random_uuid(),
  number integer generated always as identity (start with 1001) unique,
  parent_id uuid references user_profiles on delete set null,
  enrolment_id uuid references enrolments on delete set null,
  status invoice_status not null,
  payment_method payment_method not null,
  amount_cents integer not null check (amount_cents >= 0),
  gst_cents integer not null check (gst_cents >= 0),
  refunded_cents integer not null default 0 check (refunded_cents between 0 and amount_cents),
  deferred_refund_cents integer not null default 0 check (deferred_refund_cents >= 0),
  due_date date not null,
  title text not null,
  child_name text,
  period_name text not null,
  discipline discipline not null,
  is_camp boolean not null,
  unit_price_cents integer not null,
  charged_dates date[] not null,
  confirmed_session_count integer,
  seller_name text,
  seller_abn text,
  provider_payment_id text,
  failure_reason payment_failure_reason,
  first_failed_at timestamptz,
  reminder_count integer not null default 0,
  paid_at timestamptz,
  created_at timestamptz not null,
  check (refunded_cents + deferred_refund_cents <= amount_cents)
);
create index on invoices (parent_id, number);
create index on invoices (enrolment_id);
create index on invoices (status, due_date);

create type payment_attempt_status as enum ('open', 'paid', 'failed');

-- next_check_at is when to compare the attempt with the gateway; null once that is not needed.
create table payment_attempts (
  id uuid primary key default gen_random_uuid(),
  invoice_id uuid not null references invoices,
  attempt_number integer not null,
  payment_method payment_method not null default 'direct_debit',
  mandate_id uuid references mandates,
  status payment_attempt_status not null,
  provider_payment_id text unique,
  failure_reason payment_failure_reason,
  created_at timestamptz not null,
  settled_at timestamptz,
  next_check_at timestamptz,
  unique (invoice_id, attempt_number)
);
create unique index on payment_attempts (invoice_id) where status = 'open';
create index on payment_attempts (next_check_at) where next_check_at is not null;

create type refund_status as enum ('pending', 'sent', 'cancelled');

create table refunds (
  id uuid primary key default gen_random_uuid(),
  invoice_id uuid not null references invoices,
  amount_cents integer not null check (amount_cents > 0),
  status refund_status not null,
  provider_refund_id text,
  created_at timestamptz not null
);
create index on refunds (invoice_id);
create index on refunds (created_at) where status = 'pending';

create table webhook_events (
  id text primary key,
  received_at timestamptz not null
);
