export const doubts = /* sql */ `
create table doubts (
  id uuid primary key,
  student_id uuid not null references users,
  batch_id uuid not null references batches,
  subject text not null,
  text text not null,
  state text not null check (state in ('open', 'answered', 'closed')),
  created_at timestamptz not null,
  active_at timestamptz not null,
  waiting_since timestamptz,
  -- The admins have been told of this wait.
  flagged boolean not null default false,
  check ((state = 'open') = (waiting_since is not null))
);
create index on doubts (student_id, active_at);
create index on doubts (batch_id, active_at);
create index on doubts (active_at, id);
create index on doubts (waiting_since) where waiting_since is not null;

create table doubt_replies (
  id uuid primary key,
  doubt_id uuid not null references doubts,
  position bigint generated always as identity,
  author_id uuid not null references users,
  text text not null,
  created_at timestamptz not null
);
create index on doubt_replies (doubt_id, position);
`;
