export const announcements = /* sql */ `
create table announcements (
  id uuid primary key,
  author_id uuid not null references users,
  type text not null check (type in ('update', 'exam', 'special_class', 'event', 'course', 'session')),
  title text not null,
  body text not null,
  created_at timestamptz not null,
  edited_at timestamptz
);
create index on announcements (created_at, id);

create table announcement_batches (
  announcement_id uuid not null references announcements on delete cascade,
  batch_id uuid not null references batches,
  primary key (announcement_id, batch_id)
);
create index on announcement_batches (batch_id);

create table announcement_reads (
  announcement_id uuid not null references announcements on delete cascade,
  user_id uuid not null references users,
  primary key (user_id, announcement_id)
);
create index on announcement_reads (announcement_id);

create index notifications_of_announcements on notifications ((content ->> 'announcementId'), user_id)
  where content ->> 'announcementId' is not null;
`;
