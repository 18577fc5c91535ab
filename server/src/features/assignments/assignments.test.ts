import { assignments, DAY, files, HOUR, privacy } from '@online-classes/contract';
import { expect, test } from 'vitest';
import {
  anAssignment,
  aSubmission,
  delivery,
  grade,
  sendBack,
  submissionOf,
} from '../../../test/factories/assignments';
import { aBatch, byId, enrol, unenrol } from '../../../test/factories/batches';
import { aDoubt } from '../../../test/factories/doubts';
import { aFile } from '../../../test/factories/files';
import { sharedInstitute } from '../../../test/harness';
import { feedOf, itemsOf } from '../../../test/reading';

const institute = sharedInstitute();
const listed = (person, show) => itemsOf(person, assignments.list, { query: { show } });

async function setUp(details, students = 1) {
  const batch = await aBatch(institute, { students });
  return { ...batch, batch, assignment: await anAssignment(institute, batch, details) };
}

test('lateness goes by the server’s clock, and follows a new due date', async () => {
  const { batch, student, assignment } = await setUp({ dueAt: institute.clock.in(-DAY) });
  const pressedAt = institute.clock.in(-2 * DAY);
  expect(await aSubmission(institute, student, assignment, { pressedAt })).toMatchObject({
    state: 'submitted',
    late: true,
    pressedAt,
  });

  await anAssignment(institute, batch, { id: assignment.id, dueAt: institute.clock.in(HOUR) });
  expect((await submissionOf(student, assignment)).late).toBe(false);
  expect(await feedOf(student, 'assignment')).toEqual(['moved', 'set']);
});

test('a delivery counts once, however often and late it is repeated', async () => {
  const { student, teacher, assignment } = await setUp();
  const first = await delivery(institute, student, assignment);
  await Promise.all([first, first, first].map((input) => student.call(assignments.submit, input)));
  const second = await aSubmission(institute, student, assignment);
  await student.call(assignments.submit, first);
  await grade(teacher, second, 10);
  await student.call(assignments.submit, first);
  expect(await submissionOf(student, assignment)).toMatchObject({
    version: 2,
    state: 'graded',
    files: second.files,
  });
});

test('a grade names its version, stays within the maximum, and ends resubmission', async () => {
  const { batch, student, teacher, assignment } = await setUp();
  const seen = await aSubmission(institute, student, assignment);
  const newer = await aSubmission(institute, student, assignment);
  await expect(grade(teacher, seen, 10)).toBeRefused('submission_changed');
  await expect(grade(teacher, newer, 20.5)).toBeRefused('marks_above_maximum');
  await expect(grade(teacher, newer, -1)).toBeRefused('invalid_input');

  for (const marks of [17.5, 17.5]) await grade(teacher, newer, marks, 'Neat');
  expect(await submissionOf(student, assignment)).toMatchObject({ marks: 17.5, feedback: 'Neat' });
  expect(await feedOf(student, 'assignment')).toEqual(['graded', 'set']);
  await expect(aSubmission(institute, student, assignment)).toBeRefused('already_graded');
  await expect(anAssignment(institute, batch, { id: assignment.id, maxMarks: 10 })).toBeRefused(
    'marks_above_maximum',
  );
  await expect(teacher.call(assignments.remove, byId(assignment))).toBeRefused('assignment_has_submissions');
});

test('returned work loses its marks, is pending again, and comes back to the queue', async () => {
  const { student, teacher, assignment } = await setUp();
  const submission = await aSubmission(institute, student, assignment);
  await grade(teacher, submission, 3);
  expect(await listed(student, 'pending')).toEqual([]);
  await sendBack(teacher, submission, 'Blurred');
  expect(await listed(student, 'pending')).toMatchObject([
    { submission: { state: 'returned', marks: null }, tally: null },
  ]);
  expect(await itemsOf(teacher, assignments.missing, byId(assignment))).toMatchObject([{ returned: true }]);

  await aSubmission(institute, student, assignment);
  expect(await itemsOf(teacher, assignments.submissions, { query: { state: 'submitted' } })).toMatchObject([
    { version: 2, feedback: 'Blurred' },
  ]);
});

test('the queue is oldest first, and the tally accounts for every student', async () => {
  const { batch, students, teacher, assignment } = await setUp({}, 4);
  await grade(teacher, await aSubmission(institute, students[0], assignment), 0);
  for (const student of [students[2], students[1]]) {
    institute.clock.advance(HOUR);
    await aSubmission(institute, student, assignment);
  }
  const queue = await itemsOf(teacher, assignments.submissions, { query: { state: 'submitted' } });
  expect(queue.map(({ studentName }) => studentName)).toEqual([students[2].name, students[1].name]);
  expect(await listed(teacher, 'pending')).toMatchObject([{ tally: { toGrade: 2, graded: 1, missing: 1 } }]);
  expect(await itemsOf(teacher, assignments.missing, byId(assignment))).toMatchObject([
    { id: students[3].id },
  ]);

  for (const student of students.slice(0, 2)) await unenrol(institute, batch, student);
  await enrol(institute, batch, students[0]);
  expect(await listed(teacher, 'pending')).toMatchObject([{ tally: { toGrade: 2, graded: 1, missing: 1 } }]);
});

test('the tally follows work that is handed in twice, sent back, graded and erased', async () => {
  const { students, teacher, assignment } = await setUp({}, 3);
  const tally = async () => Object.values((await teacher.call(assignments.get, byId(assignment))).tally);
  expect(await tally()).toEqual([0, 0, 3]);
  const [first, second] = await Promise.all(students.map((each) => aSubmission(institute, each, assignment)));
  await aSubmission(institute, students[2], assignment);
  expect(await tally()).toEqual([3, 0, 0]);
  await sendBack(teacher, first);
  for (const marks of [1, 2]) await grade(teacher, second, marks);
  expect(await tally()).toEqual([1, 1, 1]);
  await students[2].call(privacy.requestDeletion, byId(students[2]));
  await institute.admin.call(privacy.erase, byId(students[2]));
  expect(await tally()).toEqual([0, 1, 1]);
});

test('a classmate can neither see nor hand in another’s pages, nor displace them by reusing an id', async () => {
  const {
    batch,
    students: [student, classmate],
    teacher,
    assignment,
  } = await setUp({}, 2);
  const {
    id,
    files: [page],
  } = await aSubmission(institute, student, assignment);
  await expect(aSubmission(institute, classmate, assignment, { fileIds: [page.id] })).toBeRefused(
    'file_not_uploaded',
  );
  expect(await submissionOf(classmate, assignment)).toBeNull();

  await aDoubt(institute, batch, { id, student: classmate });
  await expect(classmate.call(files.get, byId(page))).toBeRefused('no_access');
  expect((await teacher.call(files.get, byId(page))).id).toBe(page.id);
});

test('a submission holds one to five files, in the order given', async () => {
  const { student, assignment } = await setUp();
  const fileIds = [];
  while (fileIds.length < 6) fileIds.unshift((await aFile(institute, student, 'submission')).id);
  const submit = (count) => aSubmission(institute, student, assignment, { fileIds: fileIds.slice(0, count) });
  for (const count of [0, 6]) await expect(submit(count)).toBeRefused('invalid_input');
  expect((await submit(5)).files.map(({ id }) => id)).toEqual(fileIds.slice(0, 5));
});

test('a student who leaves keeps their marks, and loses the batch’s content', async () => {
  const { batch, student, teacher, assignment } = await setUp();
  await anAssignment(institute, batch);
  await grade(teacher, await aSubmission(institute, student, assignment), 12);
  await unenrol(institute, batch, student);
  expect(await listed(student, 'pending')).toEqual([]);
  expect(await student.call(assignments.get, byId(assignment))).toMatchObject({
    brief: '',
    submission: { marks: 12 },
  });
});
