export const movingIn = /* sql */ `
-- What a student was waived and had paid before the institute moved in, and how much of it invoices have taken up.
create table opening_balances (
  student_id uuid not null references users,
  kind text not null check (kind in ('concession', 'opening')),
  amount_minor int not null,
  used_minor int not null default 0 check (used_minor <= amount_minor),
  given_by uuid not null references users,
  primary key (student_id, kind)
);

create table holidays (
  id uuid primary key,
  title text not null,
  first_day date not null,
  last_day date not null check (last_day >= first_day)
);

create table sent_summaries (
  week_ending date primary key
);
`;
