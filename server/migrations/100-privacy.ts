export const privacy = /* sql */ `
create table deletion_requests (
  user_id uuid primary key references users,
  requested_at timestamptz not null,
  due_at timestamptz not null,
  by_office boolean not null
);

create table data_copies (
  user_id uuid primary key references users,
  -- Both are null while the copy is being prepared.
  size bigint,
  ready_at timestamptz
);

-- People appear by id alone, so their deletion leaves the trail whole and nameless.
create table audit_entries (
  id bigint primary key generated always as identity,
  at timestamptz not null,
  topic text not null,
  facts jsonb not null,
  actor_id uuid references users,
  subject_id uuid references users,
  child_id uuid references users,
  -- The address that a role waits for, until its holder signs in and becomes the subject.
  email text
);
create index on audit_entries (at, id);
create index on audit_entries (topic, at, id);
create index on audit_entries (actor_id);
create index on audit_entries (subject_id);
create index on audit_entries (child_id) where child_id is not null;
create index on audit_entries (email) where email is not null;

create function refuse_audit_change() returns trigger language plpgsql as $$
begin
  raise exception 'The audit trail is append-only.';
end $$;
create trigger append_only before delete or update of at, topic, facts, actor_id, child_id
  on audit_entries for each row execute function refuse_audit_change();

-- What all of an institute's servers must agree on.
create table installation (
  only_row boolean primary key default true check (only_row),
  pseudonym_key bytea not null default uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid()),
  last_webhook_at timestamptz
);
insert into installation default values;
`;
