import {
  type BatchDues,
  DAY,
  type DayCollection,
  dayInIndia,
  DUES_AGES,
  fees,
  PaymentMethod,
  plus,
  startOfDayInIndia,
} from '@online-classes/contract';
import { sortBy, sum } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { adminOnly, route } from '../../core/route';
import { offerWorkbook, sheet, type SheetColumn } from '../../core/spreadsheet';
import { allInvoices, describedEntries, visiblePayer } from './queries';
import { AGE_NAMES, KIND_NAMES, METHOD_NAMES } from './strings';

interface Period {
  from: string;
  to: string;
}

async function duesByBatch({ db, now }: Context) {
  const { rows } = await sql<BatchDues>`
    select case when batches.id is not null then json_build_object('id', batches.id, 'name', batches.name) end as batch,
      json_build_object(
        'notYetDue', coalesce(sum(owed) filter (where late <= 0), 0),
        'upTo30Days', coalesce(sum(owed) filter (where late between 1 and 30), 0),
        'upTo60Days', coalesce(sum(owed) filter (where late between 31 and 60), 0),
        'older', coalesce(sum(owed) filter (where late > 60), 0)
      ) as amounts
    from (
      select batch_id, ${dayInIndia(now)}::date - due_on as late, sum(balance_minor) as owed
      from invoices where balance_minor > 0 group by batch_id, due_on
    ) as dues
    left join batches on batches.id = batch_id
    group by batches.id order by batches.name
  `.execute(db);
  return rows;
}

const movedMoneyDuring = ({ from, to }: Period) =>
  sql<boolean>`entry.method is not null and entry.recorded_at >= ${startOfDayInIndia(from)} and entry.recorded_at < ${plus(startOfDayInIndia(to), DAY)}`;

async function collectionsByDay({ db }: Context, period: Period) {
  const totals = PaymentMethod.options.map(
    (method) =>
      sql`${sql.lit(method)}, coalesce(sum(credit_minor) filter (where method = ${sql.lit(method)}), 0)`,
  );
  const { rows } = await sql<DayCollection>`
    select (recorded_at at time zone 'Asia/Kolkata')::date as day, json_build_object(${sql.join(totals)}) as amounts
    from ledger_entries as entry where ${movedMoneyDuring(period)} group by 1 order by 1 desc
  `.execute(db);
  return rows;
}

const entriesWithInvoice = ({ db }: Context) =>
  describedEntries(db)
    .innerJoin('invoices', 'invoices.id', 'entry.invoiceId')
    .innerJoin('users as student', 'student.id', 'invoices.studentId')
    .select(['invoices.title', 'student.name as studentName']);

type Entry = Awaited<ReturnType<ReturnType<typeof entriesWithInvoice>['executeTakeFirstOrThrow']>>;

/** With no `kind`, the row is the invoice itself. */
const ENTRY_COLUMNS: SheetColumn<Partial<Entry> & Pick<Entry, 'recordedAt' | 'title'>>[] = [
  { title: 'Date', cell: ({ recordedAt }) => ({ day: dayInIndia(recordedAt) }) },
  { title: 'Fee', cell: ({ title }) => title },
  { title: 'Entry', cell: ({ kind }) => (kind ? KIND_NAMES[kind] : 'Invoice') },
  { title: 'Method', cell: ({ method }) => (method ? METHOD_NAMES[method] : null) },
  { title: 'Receipt', cell: ({ receiptNumber = null }) => receiptNumber },
  { title: 'Reference', cell: ({ reference = null }) => reference },
  { title: 'Reason', cell: ({ note = null }) => note },
  { title: 'Recorded by', cell: ({ recordedBy = null }) => recordedBy },
];

const amountColumns = <Key extends string>(
  keys: readonly Key[],
  names: Record<Key, string>,
): SheetColumn<{ amounts: Record<Key, number> }>[] => [
  ...keys.map((key) => ({
    title: names[key],
    cell: ({ amounts }: { amounts: Record<Key, number> }) => ({ paise: amounts[key] }),
  })),
  { title: 'Total', cell: ({ amounts }) => ({ paise: sum(Object.values(amounts)) }) },
];

export const reportRoutes = [
  route(fees.dues, {
    authorize: adminOnly,
    handle: async (ctx) => ({
      batches: await duesByBatch(ctx),
      ...(await ctx.db
        .selectFrom('invoices')
        .select(sql<number>`coalesce(-sum(balance_minor), 0)`.as('refundDueMinor'))
        .where('balanceMinor', '<', sql.lit(0))
        .executeTakeFirstOrThrow()),
    }),
  }),

  route(fees.collections, {
    authorize: adminOnly,
    handle: async (ctx, _, { query }) => ({ days: await collectionsByDay(ctx, query) }),
  }),

  route(fees.duesSheet, {
    authorize: adminOnly,
    async handle(ctx) {
      const unpaid = await allInvoices(ctx.db)
        .leftJoin('batches', 'batches.id', 'invoices.batchId')
        .select([
          'batches.name as batchName',
          'users.name',
          'users.phone',
          'title',
          'dueOn',
          'amountMinor',
          'balanceMinor',
        ])
        .where('balanceMinor', '>', sql.lit(0))
        .orderBy('batches.name')
        .orderBy('users.name')
        .orderBy('dueOn')
        .execute();
      const today = dayInIndia(ctx.now);
      return offerWorkbook(ctx, `Dues ${today}`, [
        sheet<BatchDues>('By batch', await duesByBatch(ctx), [
          { title: 'Batch', cell: ({ batch }) => batch?.name ?? 'No batch' },
          ...amountColumns(DUES_AGES, AGE_NAMES),
        ]),
        sheet('Invoices', unpaid, [
          { title: 'Batch', cell: ({ batchName }) => batchName },
          { title: 'Student', cell: ({ name }) => name },
          { title: 'Phone', cell: ({ phone }) => phone },
          { title: 'Fee', cell: ({ title }) => title },
          { title: 'Due', cell: ({ dueOn }) => ({ day: dueOn }) },
          {
            title: 'Days late',
            cell: ({ dueOn }) => Math.max(0, (Date.parse(today) - Date.parse(dueOn)) / DAY),
          },
          { title: 'Amount', cell: ({ amountMinor }) => ({ paise: amountMinor }) },
          { title: 'Balance', cell: ({ balanceMinor }) => ({ paise: balanceMinor }) },
        ]),
      ]);
    },
  }),

  route(fees.collectionsSheet, {
    authorize: adminOnly,
    handle: async (ctx, _, { query }) =>
      offerWorkbook(ctx, `Collections ${query.from} to ${query.to}`, [
        sheet<DayCollection>('By day', await collectionsByDay(ctx, query), [
          { title: 'Date', cell: ({ day }) => ({ day }) },
          ...amountColumns(PaymentMethod.options, METHOD_NAMES),
        ]),
        sheet<Entry>('Entries', await entriesWithInvoice(ctx).where(movedMoneyDuring(query)).execute(), [
          { title: 'Student', cell: ({ studentName }) => studentName },
          ...ENTRY_COLUMNS,
          { title: 'Amount', cell: ({ creditMinor }) => ({ paise: creditMinor }) },
        ]),
      ]),
  }),

  route(fees.ledgerSheet, {
    authorize: visiblePayer,
    async handle(ctx, student) {
      const entries = await entriesWithInvoice(ctx).where('student.id', '=', student.id).execute();
      const invoices = await ctx.db
        .selectFrom('invoices')
        .select(['title', 'issuedAt as recordedAt', sql<number>`-amount_minor`.as('creditMinor')])
        .where('studentId', '=', student.id)
        .orderBy('dueOn')
        .execute();
      let balance = 0;
      const lines = sortBy([...invoices, ...entries], ['recordedAt']).map((line) => ({
        ...line,
        balance: (balance -= line.creditMinor),
      }));
      return offerWorkbook(ctx, `Ledger of ${student.name}`, [
        sheet<(typeof lines)[number]>('Ledger', lines, [
          ...ENTRY_COLUMNS,
          { title: 'Debit', cell: ({ creditMinor }) => (creditMinor < 0 ? { paise: -creditMinor } : null) },
          { title: 'Credit', cell: ({ creditMinor }) => (creditMinor > 0 ? { paise: creditMinor } : null) },
          { title: 'Balance', cell: (line) => ({ paise: line.balance }) },
        ]),
      ]);
    },
  }),
];
