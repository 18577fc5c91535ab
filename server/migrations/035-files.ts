export const files = /* sql */ `
create table files (
  id uuid primary key,
  -- Null for a file that the server made.
  owner_id uuid references users,
  purpose text not null,
  name text not null,
  size bigint not null,
  -- These are set together, once the bytes have been checked.
  folder text,
  kind text,
  type text,
  width int,
  height int,
  touched_at timestamptz not null,
  -- An upload URL was given out, so there may be bytes to clear from the staging area.
  staged boolean not null,
  check (num_nulls(folder, kind, type) in (0, 3))
);
create index on files (owner_id);
create index on files (touched_at) where staged;

-- The holder is a row of whichever feature the file's purpose names.
create table attachments (
  holder_id uuid not null,
  file_id uuid not null references files,
  position int not null,
  primary key (holder_id, file_id)
);
create index on attachments (file_id);

create table playback_positions (
  file_id uuid not null references files on delete cascade,
  user_id uuid not null references users,
  seconds int not null,
  at timestamptz not null,
  primary key (file_id, user_id)
);
`;
