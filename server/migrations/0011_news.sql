-- Up Migration

-- needs_reminder is false once the reminder is sent, or if it would repeat a recent alert.
create table events (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  description text not null default '',
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  place text not null,
  program_id uuid references programs,
  needs_reminder boolean not null
);
create index on events (starts_at);
create index on events (ends_at);
create index on events (starts_at) where needs_reminder;

-- content is a resized WebP file without metadata.
create table news_images (
  id uuid primary key default gen_random_uuid(),
  content bytea not null,
  created_at timestamptz not null
);

-- body is Markdown; body_html and excerpt are derived from it on every save.
create table news_posts (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  title text not null check (char_length(title) between 1 and 120),
  body text not null,
  body_html text not null,
  excerpt text not null,
  image_id uuid references news_images,
  pinned boolean not null default false,
  event_id uuid references events on delete set null,
  published_at timestamptz not null
);
create index on news_posts (published_at, sequence);
create index on news_posts (published_at, sequence) where pinned;
create index on news_posts (image_id);
create index on news_posts (event_id);

create table news_reads (
  user_id uuid not null references user_profiles on delete cascade,
  post_id uuid not null references news_posts on delete cascade,
  read_at timestamptz not null,
  primary key (user_id, post_id)
);
create index on news_reads (post_id);

-- A hash of each notice request that had a requestId, so that a repeat sends nothing.
create table notice_requests (request_hash text primary key);
