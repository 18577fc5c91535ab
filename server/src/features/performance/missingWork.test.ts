import { assignments, DAY, HOUR, performance } from '@online-classes/contract';
import { beforeAll, expect, test } from 'vitest';
import { anAssignment, aSubmission, grade, sendBack } from '../../../test/factories/assignments';
import { aBatch, byId, enrol, unenrol } from '../../../test/factories/batches';
import { sharedInstitute } from '../../../test/harness';
import { itemsOf } from '../../../test/reading';
import { isMissing } from '../assignments/missingWork';
import { workWanted } from './figures';

const institute = sharedInstitute();
let batch;

// Work in every state, both past due and not, of a student who stayed, one who left and one who came back.
beforeAll(async () => {
  batch = await aBatch(institute, { students: 3 });
  const { teacher, students } = batch;
  const outcomes = [() => {}, (work) => grade(teacher, work, 5), (work) => sendBack(teacher, work)];
  for (const dueAt of [HOUR, 3 * HOUR, DAY].map(institute.clock.in)) {
    await anAssignment(institute, batch, { dueAt });
    for (const outcome of outcomes) {
      const assignment = await anAssignment(institute, batch, { dueAt });
      for (const student of students) await outcome(await aSubmission(institute, student, assignment));
    }
  }
  institute.clock.advance(2 * HOUR);
  for (const student of students.slice(1)) await unenrol(institute, batch, student);
  await enrol(institute, batch, students[2]);
  institute.clock.advance(2 * HOUR);
});

test('a student’s figure counts the very work that is missing row by row', async () => {
  const ctx = { db: institute.db, now: institute.clock.in(0) };
  for (const [index, expected] of [4, 0, 2].entries()) {
    const student = batch.students[index];
    const rows = await workWanted(ctx, { studentIds: [student.id] })
      .leftJoin('submissions', (join) =>
        join.onRef('assignmentId', '=', 'assignments.id').on('submissions.studentId', '=', student.id),
      )
      .select('assignments.id')
      .where(isMissing(ctx.now))
      .execute();
    const { figures } = await student.call(performance.summary, { ...byId(student), query: {} });
    expect([figures.missingWork, rows.length]).toEqual([expected, expected]);
  }
});

test('an assignment’s tally counts the very students that its list names', async () => {
  const listed = await itemsOf(batch.teacher, performance.work, byId(batch.student));
  expect(listed).toHaveLength(12);
  for (const assignment of listed) {
    const { tally } = await batch.teacher.call(assignments.get, byId(assignment));
    const named = await itemsOf(batch.teacher, assignments.missing, byId(assignment));
    const expected = ['submitted', 'graded'].includes(assignment.stage) ? 0 : 2;
    expect([tally.missing, named.length]).toEqual([expected, expected]);
  }
});
