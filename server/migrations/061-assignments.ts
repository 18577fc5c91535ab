export const assignments = /* sql */ `
create table assignments (
  id uuid primary key,
  batch_id uuid not null references batches,
  title text not null,
  brief text not null,
  due_at timestamptz not null,
  max_marks int not null,
  created_at timestamptz not null
);
create index on assignments (batch_id, due_at);
create index on assignments (due_at, id);

create table submissions (
  id uuid primary key default gen_random_uuid(),
  assignment_id uuid not null references assignments,
  student_id uuid not null references users,
  -- The id of each request that was taken, so that a repeat of any of them changes nothing.
  delivery_ids uuid[] not null,
  version int generated always as (cardinality(delivery_ids)) stored,
  submitted_at timestamptz not null,
  pressed_at timestamptz not null,
  late boolean not null,
  state text not null check (state in ('submitted', 'graded', 'returned')),
  marks numeric(6, 2) check (marks >= 0),
  feedback text not null default '',
  unique (assignment_id, student_id) include (state),
  check ((state = 'graded') = (marks is not null))
);
create index on submissions (student_id);
create index submissions_ungraded on submissions (assignment_id) where state = 'submitted';
create index on submissions (state, submitted_at, id);

-- A list of assignments reads these, and so costs the same however many students have handed in.
create table submission_tallies (
  assignment_id uuid primary key references assignments on delete cascade,
  to_grade int not null,
  graded int not null
);
create index submission_tallies_ungraded on submission_tallies (assignment_id) where to_grade > 0;

create function tally_submission() returns trigger language plpgsql as $$
begin
  insert into submission_tallies as tally
  select coalesce(new.assignment_id, old.assignment_id),
    sum(case state when 'submitted' then change else 0 end), sum(case state when 'graded' then change else 0 end)
  from (values (new.state, 1), (old.state, -1)) as move(state, change)
  on conflict (assignment_id) do update set to_grade = tally.to_grade + excluded.to_grade, graded = tally.graded + excluded.graded;
  return null;
end $$;
create trigger tally_submission after insert or delete or update of state on submissions
  for each row execute function tally_submission();
`;
