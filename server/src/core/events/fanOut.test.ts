import { randomUUID } from 'node:crypto';
import { announcements, batches } from '@online-classes/contract';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { anAnnouncement } from '../../../test/factories/announcements';
import { aBatch, aParent, byId, courseDetails, enrol } from '../../../test/factories/batches';
import { aClass } from '../../../test/factories/classes';
import { anExam, closeAndRelease } from '../../../test/factories/exams';
import { aHoliday } from '../../../test/factories/roster';
import { aMaterial } from '../../../test/factories/study';
import { sharedInstitute } from '../../../test/harness';
import { PEOPLE_AT_A_TIME } from './fanOut';

const STUDENTS = PEOPLE_AT_A_TIME + 50;

const institute = sharedInstitute();
let large, small;

beforeAll(async () => {
  [large, small] = [await aBatch(institute), await aBatch(institute, { students: 0 })];
  await enrol(institute, small, large.student);
  await aParent(institute, large.student);
  await sql`
    with made as (
      insert into users (role, name, enrolment_code, created_at)
      select 'student', n, n, '2027-01-01' from generate_series(2, ${STUDENTS}) as n returning id, created_at
    )
    insert into enrolments (batch_id, student_id, started_at) select ${large.id}, * from made
  `.execute(institute.db);
});

/** How many people have been told of something, each of them once. */
async function toldOf(facts) {
  const { rows } = await sql`select user_id from notifications where content @> ${facts}`.execute(
    institute.db,
  );
  expect(new Set(rows.map(({ userId }) => userId)).size).toBe(rows.length);
  return rows.length;
}

test('a job that fails half way goes on from there, and tells nobody twice', async () => {
  const { admin, background, db } = institute;
  const courseId = randomUUID();
  await admin.call(batches.saveCourse, { params: { id: courseId }, body: courseDetails() });
  expect(await toldOf({ courseId })).toBe(0);

  const last = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'student')
    .orderBy('id', 'desc')
    .executeTakeFirst();
  await sql`alter table notifications add constraint fault check (user_id <> ${sql.lit(last.id)}) not valid`.execute(
    db,
  );
  await background.catchUp();
  expect(await toldOf({ courseId })).toBe(PEOPLE_AT_A_TIME);

  await sql`alter table notifications drop constraint fault`.execute(db);
  await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
    db,
  );
  await background.catchUp();
  expect(await toldOf({ courseId })).toBe(STUDENTS);
});

test('an announcement to a crowd is posted, corrected and withdrawn for each reader', async () => {
  const { admin, background } = institute;
  const readers = STUDENTS + ['parent', 'teacher', 'teacher'].length;
  const { id: announcementId, save } = await anAnnouncement(admin, [large, small]);
  await save();
  await background.catchUp();
  expect(await toldOf({ announcementId, event: 'posted' })).toBe(readers);

  await save({ title: 'Book fair' });
  await background.catchUp();
  expect(await toldOf({ announcementId })).toBe(readers);
  expect(await toldOf({ announcementId, event: 'corrected', title: 'Book fair' })).toBe(readers);

  await save({ title: 'Book fair', batchIds: [small.id] });
  await background.catchUp();
  expect(await toldOf({ announcementId })).toBe(['student', 'parent', 'teacher'].length);
});

test('an announcement that is removed before its job has run is told to nobody', async () => {
  const { admin, background } = institute;
  const announcement = await anAnnouncement(admin, [large]);
  await announcement.save({ batchIds: [small.id] });
  await admin.call(announcements.remove, byId(announcement));
  await background.catchUp();
  expect(await toldOf({ announcementId: announcement.id })).toBe(0);
});

test('a crowd hears of a test, its results, new material and a holiday', async () => {
  const exam = await anExam(institute, large);
  await closeAndRelease(large, exam);
  await aMaterial(institute, large);
  await aClass(institute, large);
  await aHoliday(institute, '2027-01-11');
  await institute.background.catchUp();

  expect(await toldOf({ examId: exam.id, event: 'published' })).toBe(STUDENTS);
  expect(await toldOf({ examId: exam.id, event: 'released' })).toBe(STUDENTS);
  expect(await toldOf({ type: 'child_result' })).toBe(1);
  expect(await toldOf({ type: 'study' })).toBe(STUDENTS);
  expect(await toldOf({ type: 'holiday' })).toBe(STUDENTS + ['teacher', 'admin'].length);
});
