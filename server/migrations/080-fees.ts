export const fees = /* sql */ `
create table institute (
  only_row boolean primary key default true check (only_row),
  name text not null,
  address text not null,
  contact text not null,
  state_code text not null,
  gstin text not null
);

create table billing_details (
  student_id uuid primary key references users,
  state_code text not null,
  address text not null
);

create table fee_plans (
  id uuid primary key,
  name text not null,
  instalments jsonb not null,
  archived boolean not null
);
create unique index fee_plans_name_taken on fee_plans (lower(name)) where not archived;

create table batch_fee_plans (
  batch_id uuid not null references batches,
  plan_id uuid not null references fee_plans,
  concession_minor int not null,
  reason text not null,
  given_by uuid not null references users,
  primary key (batch_id, plan_id)
);

-- Its key is what makes a plan's invoices go to a student once.
create table issued_plans (
  plan_id uuid not null references fee_plans,
  student_id uuid not null references users,
  primary key (plan_id, student_id)
);

create table invoices (
  id uuid primary key,
  student_id uuid not null references users,
  plan_id uuid not null references fee_plans,
  batch_id uuid references batches,
  title text not null,
  amount_minor int not null check (amount_minor > 0),
  -- The amount less the ledger's credits. Only the ledger's trigger changes it.
  balance_minor bigint not null,
  due_on date not null,
  issued_at timestamptz not null,
  remind_at timestamptz
);
create index on invoices (student_id);
create index on invoices (due_on, id);
create index invoices_unpaid on invoices (due_on, id) include (batch_id, balance_minor) where balance_minor > 0;
create index invoices_overpaid on invoices (due_on, id) where balance_minor < 0;
create index on invoices (remind_at) where remind_at is not null;

create table payment_orders (
  id text primary key,
  seq bigint generated always as identity,
  invoice_id uuid not null references invoices,
  amount_minor int not null,
  state text not null check (state in ('open', 'failed', 'replaced', 'paid')),
  started_at timestamptz not null,
  processing_until timestamptz,
  check_at timestamptz
);
create unique index one_open_order on payment_orders (invoice_id) where state = 'open';
create index on payment_orders (invoice_id, seq);
create index on payment_orders (check_at) where check_at is not null;

create table captures (
  id text primary key,
  order_id text not null references payment_orders,
  -- Null while the capture is known only from asking the gateway.
  webhook_at timestamptz
);

create table ledger_entries (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  invoice_id uuid not null references invoices,
  kind text not null check (kind in ('payment', 'opening', 'concession', 'cancellation', 'refund', 'waiver', 'reversal')),
  credit_minor int not null,
  method text check (method in ('online', 'cash', 'cheque', 'upi')),
  capture_id text unique references captures,
  reverses_id uuid unique references ledger_entries check ((reverses_id is not null) = (kind = 'reversal')),
  refund_id uuid unique references ledger_entries check ((refund_id is not null) = (kind = 'waiver')),
  reference text not null default '',
  note text not null default '',
  recorded_by uuid references users,
  recorded_at timestamptz not null
);
create index on ledger_entries (invoice_id, seq);
create index ledger_money on ledger_entries (recorded_at) include (method, credit_minor) where method is not null;

create function apply_ledger_entry() returns trigger language plpgsql as $$
begin
  update invoices set balance_minor = balance_minor - new.credit_minor where id = new.invoice_id;
  return null;
end $$;
create trigger apply_ledger_entry after insert on ledger_entries for each row execute function apply_ledger_entry();

-- The reference and the note are left out, since they can hold personal data that must be erasable.
create function refuse_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'The ledger is append-only. Add a reversal.';
end $$;
create trigger append_only
  before delete or update of id, invoice_id, kind, credit_minor, method, capture_id, reverses_id, refund_id, recorded_by, recorded_at
  on ledger_entries for each row execute function refuse_ledger_change();

-- A row and not a sequence, so that a rolled-back payment leaves no gap.
create table receipt_counters (
  financial_year text primary key,
  last int not null
);

create table receipts (
  entry_id uuid primary key references ledger_entries,
  number text not null unique,
  -- The institute and the student as they were on the day.
  issuer jsonb not null,
  recipient jsonb not null
);

create table payment_links (
  token_hash bytea primary key,
  invoice_id uuid not null references invoices,
  expires_at timestamptz not null
);
`;
