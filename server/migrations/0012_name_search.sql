-- Up Migration

-- Trigram indexes serve the administrator's search for any part of a name.
create extension if not exists pg_trgm;
create index on user_profiles using gin (full_name gin_trgm_ops);
create index on children using gin ((first_name || ' ' || last_name) gin_trgm_ops);
create index on user_profiles (full_name, id);
create index on invoices (status, number);
create index on enrolments (status, created_at, id);
create index on classes using gin (name gin_trgm_ops);
create index on camps using gin (title gin_trgm_ops);
create index on classes using gin ((name || ' ' || (array[
  'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'
])[weekday]) gin_trgm_ops);
create index on classes (term_id, name);
create index on children (first_name, last_name, id);
