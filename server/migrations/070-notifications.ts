export const notifications = /* sql */ `
create table muted_alerts (
  user_id uuid not null references users,
  toggle text not null,
  primary key (user_id, toggle)
);

-- Browsers subscribe to one key pair for good, so every server must sign with the same one.
create table push_keys (
  only_row boolean primary key default true check (only_row),
  public_key text not null,
  private_key text not null
);

-- A token goes with its session, so whatever ends a session also ends its pushes.
create table push_tokens (
  session_id uuid primary key references sessions on delete cascade,
  -- A browser's is the address that it is pushed at. A phone's has no keys, and is never pushed to.
  token text not null unique,
  keys jsonb
);

-- session_id has no foreign key, or someone signing out could fail the change that is notifying them.
create table pushes (
  notification_id uuid not null references notifications on delete cascade,
  session_id uuid not null,
  due_at timestamptz not null,
  attempts int not null default 0,
  sent boolean not null default false,
  primary key (notification_id, session_id)
);
create index on pushes (due_at);

-- The start is part of the key, so a class that is moved is announced again.
create table sent_reminders (
  class_id uuid not null references classes on delete cascade,
  start_at timestamptz not null,
  minutes int not null,
  primary key (class_id, start_at, minutes)
);
create index notifications_reminders on notifications (created_at) where content ->> 'type' = 'reminder';
create index notifications_of_live_classes on notifications ((content ->> 'classId')) where content ->> 'event' = 'live';
`;
