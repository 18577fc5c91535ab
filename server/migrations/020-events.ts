export const events = /* sql */ `
-- An event has no content, so only the newest of each topic is kept, as {topic: [seq, spread in ms]}.
-- Topics hold no ids, so a row stays small. Half of each page is left free, so that an update touches no index.
create table event_counters (
  user_id uuid primary key references users,
  seq bigint not null,
  topics jsonb not null
) with (fillfactor = 50);

-- It starts with the time, so a batch's new rows share a page of the index. Random ids would dirty a page each.
create function rising_uuid() returns uuid language sql volatile
return encode(overlay(uuid_send(gen_random_uuid()) placing substring(int8send((date_part('epoch', now()) * 1000)::bigint) from 3) from 1), 'hex')::uuid;

create table notifications (
  id uuid primary key default rising_uuid(),
  user_id uuid not null references users,
  seq bigint not null,
  content jsonb not null,
  created_at timestamptz not null,
  read_at timestamptz
);
create index on notifications (user_id, seq, id);
create index notifications_unread on notifications (user_id) where read_at is null;

-- How far a job has got with telling many people, whom it takes in the order of their ids.
create table fan_outs (
  id uuid primary key default gen_random_uuid(),
  told_up_to text not null default ''
);

create table job_runners (
  id text primary key,
  seen_at timestamptz not null
);
`;
