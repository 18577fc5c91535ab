export const chat = /* sql */ `
create table threads (
  id uuid primary key default gen_random_uuid(),
  parent_id uuid not null references users,
  teacher_id uuid not null references users,
  student_id uuid not null references users,
  message_count int not null default 0,
  last_message_at timestamptz,
  unique (parent_id, teacher_id, student_id)
);
create index on threads (teacher_id, last_message_at, id);

create table messages (
  id uuid primary key,
  thread_id uuid not null references threads on delete cascade,
  number int not null,
  sender_id uuid not null references users,
  text text not null,
  sent_at timestamptz not null,
  read_at timestamptz,
  unique (thread_id, number)
);
create index messages_unread on messages (thread_id) where read_at is null;
`;
