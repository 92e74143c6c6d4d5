-- Up Migration

create type code_purpose as enum ('sign_in', 'confirm_email', 'reset_password', 'invitation');

-- The latest code of an address, which need not have an account. purpose selects only the wording.
-- The job that sends the mail generates the code, so code_hash and expires_at are null until then.
create table email_codes (
  email text primary key,
  request_id uuid not null unique,
  purpose code_purpose not null,
  requested_at timestamptz not null,
  code_hash text,
  expires_at timestamptz,
  attempt_count integer not null default 0,
  used_at timestamptz
);

-- Separate from email_codes, so that neither a new code nor deleting the account resets the count.
create table code_failures (
  id bigint generated always as identity primary key,
  email_hash text not null,
  failed_at timestamptz not null
);
create index on code_failures (email_hash, failed_at);

-- The table of rate-limiter-flexible's PostgreSQL store. expire is in Unix milliseconds.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
