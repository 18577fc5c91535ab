export const exams = /* sql */ `
create table exams (
  id uuid primary key,
  title text not null,
  duration_min int not null,
  opens_at timestamptz not null,
  closes_at timestamptz not null check (closes_at >= opens_at),
  stops_at_close boolean not null,
  holds_scores boolean not null,
  published boolean not null,
  released boolean not null default false,
  question_count int not null,
  max_score numeric(9, 2) not null,
  revision int not null,
  editor_id uuid not null,
  pdf_id uuid,
  preset text,
  on_paper boolean not null default false,
  rescorings jsonb not null default '[]'
);
create index on exams (opens_at, id);
create index exams_unreleased on exams (opens_at, id) where not released;

create table exam_batches (
  exam_id uuid not null references exams on delete cascade,
  batch_id uuid not null references batches,
  primary key (exam_id, batch_id)
);
create index on exam_batches (batch_id);

create table exam_sections (
  exam_id uuid not null references exams on delete cascade,
  id uuid not null,
  position int not null,
  title text not null,
  marking jsonb not null,
  primary key (exam_id, id)
);

create table questions (
  exam_id uuid not null,
  id uuid not null,
  section_id uuid not null,
  position int not null,
  kind text not null,
  text text not null,
  options jsonb not null,
  key jsonb not null,
  marks numeric(6, 2) not null,
  solution text not null,
  pictures jsonb not null,
  solution_pictures jsonb not null default '[]',
  other_keys jsonb not null default '[]',
  ruling text check (ruling in ('bonus', 'dropped')),
  subject text not null default '',
  chapter text not null default '',
  number_in_file int,
  primary key (exam_id, id),
  foreign key (exam_id, section_id) references exam_sections on delete cascade
);

-- Drawn when the test is saved, so that no student waits for it.
create table exam_formulas (
  exam_id uuid primary key references exams on delete cascade,
  formulas jsonb not null
);

create table extra_times (
  exam_id uuid not null references exams on delete cascade,
  student_id uuid not null references users,
  minutes int not null check (minutes >= 0),
  primary key (exam_id, student_id)
);

create table attempts (
  id uuid primary key default gen_random_uuid(),
  exam_id uuid not null references exams,
  student_id uuid not null references users,
  batch_id uuid not null references batches,
  device_ids uuid[] not null,
  started_at timestamptz not null,
  deadline_at timestamptz not null,
  state text not null default 'in_progress' check (state in ('in_progress', 'submitted', 'auto_submitted')),
  submitted_at timestamptz,
  score numeric(9, 2),
  correct int,
  partial int not null default 0,
  wrong int,
  unanswered int,
  unique (exam_id, student_id),
  check ((state = 'in_progress') <> ((submitted_at, score, correct, wrong, unanswered) is not null))
);
create index on attempts (student_id);
create index attempts_running on attempts (deadline_at) where state = 'in_progress';

-- Each device keeps its own row, so which answer stands does not depend on the order of arrival.
-- A row with counter 0 is no answer: it holds the time spent on a question that was only looked at.
create table answers (
  attempt_id uuid not null references attempts,
  question_id uuid not null,
  device_id uuid not null,
  response jsonb,
  counter int not null,
  stamped_at timestamptz not null,
  seconds int not null default 0,
  primary key (attempt_id, question_id, device_id)
);

-- Kept apart from answers, so that refusing a delivery restores exactly what stood before it.
create table late_deliveries (
  id uuid primary key default gen_random_uuid(),
  attempt_id uuid not null references attempts,
  device_id uuid not null,
  in_time jsonb not null,
  too_late jsonb not null,
  received_at timestamptz not null,
  status text not null check (status in ('counted', 'waiting', 'refused')),
  unique (attempt_id, device_id)
);

-- Questions of the notebook that the student has since got right.
create table mastered_questions (
  attempt_id uuid not null references attempts on delete cascade,
  question_id uuid not null,
  primary key (attempt_id, question_id)
);

-- Ranks and averages are read from here, so a result costs the same for 10 students or 10,000.
create table score_tallies (
  exam_id uuid not null references exams,
  -- Null counts all the test's batches together.
  batch_id uuid references batches,
  score numeric(9, 2) not null,
  students int not null,
  unique nulls not distinct (exam_id, batch_id, score)
);
`;
