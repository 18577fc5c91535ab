export const classes = /* sql */ `
create table classes (
  id uuid primary key,
  batch_id uuid not null references batches,
  teacher_id uuid not null references users,
  subject text not null,
  title text not null,
  start_at timestamptz not null,
  duration_min int not null,
  series_id uuid,
  -- The teacher is not one of the batch's, and has this class only.
  substitute boolean not null default false,
  off_for_holiday boolean not null default false,
  status text not null default 'scheduled'
    check (status in ('scheduled', 'live', 'ended', 'recorded', 'cancelled')),
  room_id text,
  host_id uuid references users,
  host_seen_at timestamptz,
  started_at timestamptz,
  ended_at timestamptz check (ended_at >= started_at),
  recording text check (recording in ('preparing', 'failed')),
  recording_seconds int,
  -- It went live by mistake, and is in nobody's attendance.
  not_held boolean not null default false,
  -- It is counted in attendance_tallies.
  tallied boolean not null default false,
  check (recording is null or status = 'ended'),
  check (status <> 'live' or (room_id, host_id, host_seen_at, started_at) is not null)
);
create index on classes (batch_id, start_at, id);
create index on classes (start_at, id);
create index on classes (started_at);
create index on classes (series_id) where series_id is not null;
create index on classes (teacher_id) where substitute;
create index classes_untallied on classes (batch_id) where started_at is not null and not tallied;
create index classes_live on classes (host_seen_at) where status = 'live';

-- One device's place in a live class. Its id is the join token, and joined_at marks the token as used.
create table class_seats (
  id uuid primary key default gen_random_uuid(),
  class_id uuid not null references classes,
  user_id uuid not null references users,
  session_id uuid references sessions on delete set null,
  is_host boolean not null,
  joined_at timestamptz,
  seen_at timestamptz,
  feeds jsonb not null default '{}',
  issue_order bigint generated always as identity
);
create index on class_seats (class_id);
create index on class_seats (session_id);

create table class_removals (
  class_id uuid not null references classes,
  student_id uuid not null references users,
  primary key (class_id, student_id)
);

create function seconds_in(spans tstzmultirange) returns int language sql immutable strict
return (select coalesce(extract(epoch from sum(upper(span) - lower(span))), 0)::int from unnest(spans) as span);

-- A multirange merges overlaps by itself, so two devices or a rejoin never count a minute twice.
create table attendance (
  class_id uuid not null references classes,
  student_id uuid not null references users,
  mode text not null check (mode in ('live', 'recorded')),
  spans tstzmultirange not null,
  seconds int not null generated always as (seconds_in(spans)) stored,
  primary key (class_id, student_id, mode)
);
create index on attendance (student_id);

create table attendance_tallies (
  enrolment_id uuid primary key references enrolments,
  held int not null,
  attended int not null
);

create table hand_raises (
  id uuid primary key,
  class_id uuid not null references classes,
  student_id uuid not null references users,
  -- Tells which of the student's devices gets to speak.
  session_id uuid not null,
  question text not null,
  raised_at timestamptz not null,
  state text not null check (state in ('raised', 'accepted', 'lowered'))
);
create unique index one_hand_each on hand_raises (class_id, student_id) where state <> 'lowered';
create unique index one_speaker on hand_raises (class_id) where state = 'accepted';
`;
