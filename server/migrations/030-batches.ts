export const batches = /* sql */ `
create table courses (
  id uuid primary key,
  title text not null,
  description text not null,
  subjects text[] not null,
  archived boolean not null
);
create unique index courses_name_taken on courses (lower(title)) where not archived;

create table batches (
  id uuid primary key,
  course_id uuid not null references courses,
  name text not null,
  archived boolean not null
);
create unique index batches_name_taken on batches (course_id, lower(name)) where not archived;

create table batch_teachers (
  batch_id uuid not null references batches,
  teacher_id uuid not null references users,
  primary key (batch_id, teacher_id)
);
create index on batch_teachers (teacher_id);

create table groups (
  id uuid primary key,
  batch_id uuid not null references batches,
  name text not null,
  unique (id, batch_id)
);
create unique index groups_name_taken on groups (batch_id, lower(name));

-- The group sits on the enrolment, so a student cannot be in two groups of one batch.
create table enrolments (
  id uuid primary key default gen_random_uuid(),
  batch_id uuid not null references batches,
  student_id uuid not null references users,
  group_id uuid,
  started_at timestamptz not null,
  ended_at timestamptz,
  foreign key (group_id, batch_id) references groups (id, batch_id) on delete set null (group_id)
);
create unique index enrolments_current on enrolments (batch_id, student_id) where ended_at is null;
create index enrolments_ended on enrolments (batch_id, student_id) where ended_at is not null;
create index on enrolments (batch_id);
create index on enrolments (student_id, batch_id);
create index on enrolments (group_id);
`;
