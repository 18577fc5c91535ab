export const accounts = /* sql */ `
create extension if not exists pg_trgm;

-- Lower case with no accents. Indian scripts keep their vowel signs, and plain ASCII is spared the work.
create function folded(given text) returns text language sql immutable parallel safe return lower(
  case when octet_length(given) = length(given) then given
  else regexp_replace(normalize(given, nfd), '[\\u0300-\\u036f]', '', 'g') end
);

create table users (
  id uuid primary key default gen_random_uuid(),
  google_sub text unique,
  email text,
  email_vouched boolean not null default false,
  name text not null,
  phone text,
  roll_number text,
  role text check (role in ('student', 'parent', 'teacher', 'admin')),
  enrolment_code text not null unique,
  disabled boolean not null default false,
  created_at timestamptz not null,
  erased_at timestamptz,
  search_text text not null generated always as (folded(
    name || chr(10) || coalesce(roll_number, '') || chr(10) || coalesce(email, '') || chr(10) || coalesce(phone, '') || chr(10) || enrolment_code
  )) stored,
  check (erased_at is null or (google_sub, email, phone, roll_number, role) is null)
);
create unique index users_vouched_email on users (email) where email_vouched is true;
create index users_by_name on users (lower(name), id);
create index users_staff on users (lower(name), id) where role in ('teacher', 'admin');
create index users_search on users using gin (search_text gin_trgm_ops) with (fastupdate = off);
create index users_by_role on users (role, lower(name), id);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  user_id uuid not null references users,
  system text,
  browser text,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table role_grants (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  role text not null check (role in ('student', 'parent', 'teacher', 'admin'))
);

create table parent_links (
  id uuid primary key default gen_random_uuid(),
  parent_id uuid not null references users,
  student_id uuid not null references users,
  status text not null check (status in ('pending', 'approved', 'rejected', 'revoked')),
  created_at timestamptz not null,
  unique (parent_id, student_id)
);
create index on parent_links (student_id);

create table claim_codes (
  user_id uuid primary key references users,
  code text not null unique,
  expires_at timestamptz not null
);

create table guess_counts (
  user_id uuid primary key references users,
  guesses int not null,
  since timestamptz not null
);
`;
