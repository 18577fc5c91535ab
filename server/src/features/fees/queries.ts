import type { LedgerEntry } from '@online-classes/contract';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import { visibleStudents } from '../../core/access';
import type { Caller } from '../../core/context';
import type { Db } from '../../core/db/database';
import { type InvoiceFacts, standingOf } from './rules';

/** The admin's books also cover people who are no longer students. */
const visiblePayers = (ctx: Caller) =>
  ctx.user.role === 'admin' ? ctx.db.selectFrom('users') : visibleStudents(ctx);

export const visibleInvoices = (ctx: Caller) =>
  visiblePayers(ctx).innerJoin('invoices', 'invoices.studentId', 'users.id');

export const allInvoices = (db: Db) =>
  db.selectFrom('users').innerJoin('invoices', 'invoices.studentId', 'users.id');

type Invoices = ReturnType<typeof allInvoices>;

/** Every change to an invoice's ledger or orders is made under this lock. */
export const lockInvoice = (invoices: Invoices, id: string) =>
  invoices
    .selectAll('invoices')
    .select('users.name as studentName')
    .where('invoices.id', '=', id)
    .forNoKeyUpdate('invoices')
    .executeTakeFirst();

export type LockedInvoice = NonNullable<Awaited<ReturnType<typeof lockInvoice>>>;

export const describedEntries = (db: Db) =>
  db
    .selectFrom('ledgerEntries as entry')
    .leftJoin('users as recorder', 'recorder.id', 'entry.recordedBy')
    .leftJoin('receipts', 'receipts.entryId', 'entry.id')
    .leftJoin('captures', 'captures.id', 'entry.captureId')
    .leftJoin('ledgerEntries as reversal', 'reversal.reversesId', 'entry.id')
    .select([
      'entry.id',
      'entry.kind',
      sql<LedgerEntry['reverses']>`(select kind from ledger_entries where id = entry.reverses_id)`.as(
        'reverses',
      ),
      'entry.creditMinor',
      'entry.method',
      'entry.refundId',
      'entry.reference',
      'entry.note',
      'entry.recordedAt',
      'recorder.name as recordedBy',
      'receipts.number as receiptNumber',
      'captures.webhookAt',
      sql<boolean>`reversal.id is not null`.as('reversed'),
    ])
    .orderBy('entry.seq');

export const describedInvoices = (db: Db, invoices: Invoices) =>
  invoices
    .selectAll('invoices')
    .select((eb) => [
      jsonBuildObject({ id: eb.ref('users.id'), name: eb.ref('users.name') }).as('student'),
      jsonArrayFrom(describedEntries(db).where('entry.invoiceId', '=', eb.ref('invoices.id'))).as('entries'),
      jsonObjectFrom(
        eb
          .selectFrom('paymentOrders')
          .select(['state', 'startedAt', 'processingUntil'])
          .whereRef('invoiceId', '=', 'invoices.id')
          .orderBy('seq', 'desc')
          .limit(sql.lit(1)),
      ).as('latestOrder'),
    ]);

export const withStatus = <Row extends InvoiceFacts>(row: Row, now: string) => ({
  ...row,
  ...standingOf(row, now),
  currency: 'INR' as const,
});

export const visiblePayer = (ctx: Caller, { params }: { params: { id: string } }) =>
  visiblePayers(ctx).select(['id', 'name']).where('id', '=', params.id).executeTakeFirst();
