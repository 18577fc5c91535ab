export const events = /* sql */ `
create table event_counters (
  user_id uuid primary key references users,
  seq bigint not null
);

-- An event has no content, so only the newest of each topic is kept and the table never needs pruning.
create table events (
  user_id uuid not null references users,
  topic text not null,
  seq bigint not null,
  spread_ms int not null,
  primary key (user_id, topic)
);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  seq bigint not null,
  content jsonb not null,
  created_at timestamptz not null,
  read_at timestamptz
);
create index on notifications (user_id, seq, id);
create index notifications_unread on notifications (user_id) where read_at is null;

create table job_runners (
  id text primary key,
  seen_at timestamptz not null
);
`;
