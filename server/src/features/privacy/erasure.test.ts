import {
  accounts,
  audit,
  DAY,
  enrolment,
  exams,
  fees,
  files,
  institute as settings,
  privacy,
  roster,
  study,
} from '@online-classes/contract';
import { camelCase } from 'es-toolkit';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { pdfTextOf } from '../../../test/downloads';
import { aBatch, byId } from '../../../test/factories/batches';
import { aBusyFamily } from '../../../test/factories/family';
import { INSTITUTE } from '../../../test/factories/fees';
import { transfer } from '../../../test/factories/files';
import { ownInstitute } from '../../../test/harness';
import { signIn } from '../../../test/people';
import { itemsOf } from '../../../test/reading';
import { storedKeys, tracesOf } from '../../../test/traces';
import { DELETION_RULES } from './rules';

const PERSONAL = ['Zubeida', '9123498765'];

let institute, admin, batch;
beforeEach(async () => {
  institute = await ownInstitute();
  admin = institute.admin;
  batch = await aBatch(institute);
});

async function erase(...people) {
  for (const person of people) {
    await person.call(privacy.requestDeletion, byId(person));
    await admin.call(privacy.erase, byId(person));
  }
  await institute.background.catchUp();
}

/** Those with a foreign key to users, and those that are named like one but lack it. */
async function columnsWithNoRule() {
  const { rows } = await sql`
    with keyed as (
      select attrelid, attname from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
      where confrelid = 'users'::regclass
    )
    select relname, attname from pg_attribute join pg_class on pg_class.oid = attrelid
    where relkind = 'r' and relnamespace = 'public'::regnamespace and attname in (select attname from keyed)
  `.execute(institute.db);
  return rows
    .map(({ relname, attname }) => `${camelCase(relname)}.${camelCase(attname)}`)
    .filter((column) => !(column in DELETION_RULES));
}

async function columnsReferringTo(...people) {
  const columns = [];
  for (const column of Object.keys(DELETION_RULES)) {
    const rows = institute.db
      .selectFrom(column.split('.')[0])
      .selectAll()
      .where(
        column,
        'in',
        people.map(({ id }) => id),
      );
    if (await rows.executeTakeFirst()) columns.push(column);
  }
  return columns;
}

const receiptText = async ({ entryId }) =>
  pdfTextOf(institute, await admin.call(fees.receipt, { params: { id: entryId } }));

test('every column that refers to a user has a deletion rule, and a new one is noticed', async () => {
  expect(await columnsWithNoRule()).toEqual([]);
  await sql`create table diaries (writer uuid references users, student_id uuid)`.execute(institute.db);
  expect((await columnsWithNoRule()).sort()).toEqual(['diaries.studentId', 'diaries.writer']);
});

test('nothing of a student and a parent is left anywhere, and ranks and totals stand', async () => {
  const { student, parent, exam, classmatesSitting, ...family } = await aBusyFamily(
    institute,
    batch,
    ...PERSONAL,
  );
  const figures = async () => ({
    result: await classmatesSitting.result(),
    ranks: (await itemsOf(batch.teacher, exams.ranks, byId(exam))).map(({ score, rank }) => [score, rank]),
    dues: await admin.call(fees.dues),
    collections: await admin.call(fees.collections, { query: { from: '2027-01-01', to: '2027-12-31' } }),
  });
  const before = await figures();
  expect(before.ranks).toEqual([
    [8, 1],
    [3, 2],
  ]);
  expect((await tracesOf(institute, PERSONAL)).length).toBeGreaterThan(20);
  // The family must have a row wherever a student or a parent can, or this test would prove too little.
  const used = await columnsReferringTo(student, parent);
  expect(
    Object.keys(DELETION_RULES).filter(
      (column) => /(student|parent|user)Id$/.test(column) && !used.includes(column),
    ),
  ).toEqual(['deletionRequests.userId']);

  await erase(student, parent);

  expect(await tracesOf(institute, [...PERSONAL, student.enrolmentCode])).toEqual([]);
  expect(
    (await columnsReferringTo(student, parent)).filter((column) => DELETION_RULES[column] !== 'keep'),
  ).toEqual(['submissions.studentId', 'invoices.studentId']);
  // Text cannot be found in a photo or a compressed report, so the only file left must be the teacher's video.
  const [video] = await itemsOf(batch.student, study.latest);
  expect((await storedKeys(institute)).filter((key) => !key.includes(video.file.id))).toEqual(['url-secret']);

  expect(await figures()).toEqual(before);
  expect(await receiptText(family)).toContain('₹1,000');
  await expect(student.call(accounts.me)).toBeRefused('not_signed_in');
  for (const list of [accounts.list, enrolment.students])
    expect(await itemsOf(admin, list, { query: { search: 'Deleted' } })).toEqual([]);
  await admin.call(roster.sheet);
  expect((await itemsOf(admin, audit.list, { query: { personId: student.id } }))[0]).toMatchObject({
    facts: { type: 'deletion', event: 'done' },
    actor: { id: admin.id },
    people: [{ name: 'Deleted user' }],
  });
  const returning = await signIn(institute, student.email);
  expect([returning.role, returning.id === student.id]).toEqual([null, false]);
});

test('a tax invoice alone stays, as it was issued', async () => {
  await admin.call(settings.save, { body: { ...INSTITUTE, gstin: '27AAPFU0939F1ZV' } });
  const family = await aBusyFamily(institute, batch, ...PERSONAL);
  const issued = await receiptText(family);

  await erase(family.student);
  await expect(family.parent.call(fees.receipt, { params: { id: family.entryId } })).toBeRefused('no_access');
  expect(await tracesOf(institute, ['Asha'])).toEqual(['receipts.recipient']);

  await erase(family.parent);
  expect(await tracesOf(institute, PERSONAL)).toEqual(['ledger_entries.reference', 'receipts.recipient']);
  expect(await receiptText(family)).toBe(issued);
});

test('a teacher’s words go, and their material stays with the institute', async () => {
  await batch.teacher.call(accounts.saveProfile, { body: { name: 'Vikram Quereshi', phone: '9000011111' } });
  const { student } = await aBusyFamily(institute, batch, ...PERSONAL);
  await erase(batch.teacher);

  const theirs = ['Quereshi', '9000011111', batch.teacher.email, 'See this', 'For Zubeida', 'Science fair'];
  expect(await tracesOf(institute, theirs)).toEqual([]);
  const [{ file }] = await itemsOf(batch.student, study.latest);
  const { url } = await student.call(files.get, byId(file));
  expect((await transfer(institute, url)).status).toBe(200);
});

test('a write that was already under way is erased a minute later', async () => {
  const { db, background } = institute;
  await erase(batch.student);
  await db
    .insertInto('billingDetails')
    .values({ studentId: batch.student.id, stateCode: '29', address: 'Zubeida House' })
    .execute();
  await sql`update graphile_worker._private_jobs set run_at = run_at - interval '1 minute'`.execute(db);
  await background.catchUp();
  expect(await tracesOf(institute, PERSONAL)).toEqual([]);
});

test('if nobody does, the server carries a request out before day 30, unless it was withdrawn', async () => {
  const [leaving, staying] = [batch.student, await institute.person('student')];
  for (const person of [leaving, staying]) await person.call(privacy.requestDeletion, byId(person));

  institute.clock.advance(27 * DAY);
  await institute.background.catchUp();
  await leaving.call(privacy.requestDeletion, byId(leaving));
  await staying.call(privacy.withdrawDeletion, byId(staying));
  await expect(admin.call(privacy.erase, byId(staying))).toBeRefused('deletion_not_requested');

  institute.clock.advance(DAY);
  await institute.background.catchUp();
  await expect(leaving.call(accounts.me)).toBeRefused('not_signed_in');
  expect(await staying.call(privacy.mine)).toMatchObject({ deletionDueAt: null });
});
