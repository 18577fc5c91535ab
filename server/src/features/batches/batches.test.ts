import { randomUUID } from 'node:crypto';
import { batches, classes, doubts, enrolment } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { aBatch, aGroup, byId, courseDetails, enrol, unenrol } from '../../../test/factories/batches';
import { aClass } from '../../../test/factories/classes';
import { aDoubt } from '../../../test/factories/doubts';
import { sharedInstitute } from '../../../test/harness';
import { feedOf, itemsOf } from '../../../test/reading';

const institute = sharedInstitute();

const change = (batch, changes) =>
  institute.admin.call(batches.save, { ...byId(batch), body: { ...batch.details, ...changes } });

test('enrolling twice is one enrolment and one notification', async () => {
  const batch = await aBatch(institute);
  await enrol(institute, batch, batch.student);
  expect(await itemsOf(batch.student, batches.list)).toMatchObject([{ id: batch.id, studentCount: 1 }]);
  expect(await feedOf(batch.student, 'batch')).toEqual(['enrolled']);
});

test('leaving a batch ends access to it, and the student can be enrolled again', async () => {
  const batch = await aBatch(institute);
  const liveClass = await aClass(institute, batch);
  await unenrol(institute, batch, batch.student);
  await expect(batch.student.call(classes.get, byId(liveClass))).toBeRefused('no_access');
  expect(
    await itemsOf(institute.admin, enrolment.students, { query: { show: 'not_enrolled' } }),
  ).toMatchObject([{ id: batch.student.id }]);

  await enrol(institute, batch, batch.student);
  expect(await batch.student.call(classes.get, byId(liveClass))).toMatchObject({ id: liveClass.id });
});

test('a renamed subject is renamed on the course’s classes and doubts, and a dropped one stays on them', async () => {
  const [batch, other] = [await aBatch(institute), await aBatch(institute)];
  const made = [
    [classes.get, await aClass(institute, batch, { subject: 'Phisics' })],
    [doubts.get, await aDoubt(institute, batch, { subject: 'Phisics' })],
    [classes.get, await aClass(institute, batch, { subject: 'Botany' })],
    [classes.get, await aClass(institute, other, { subject: 'Phisics' })],
  ];
  const { course } = await institute.admin.call(batches.get, byId(batch));
  await institute.admin.call(batches.saveCourse, {
    ...byId(course),
    body: { ...course, subjects: ['Physics'], renamedSubjects: [{ from: 'Phisics', to: 'Physics' }] },
  });
  const read = await Promise.all(made.map(([endpoint, each]) => institute.admin.call(endpoint, byId(each))));
  expect(read.map(({ subject }) => subject)).toEqual(['Physics', 'Physics', 'Botany', 'Phisics']);
});

test('students and teachers get no contact details', async () => {
  const batch = await aBatch(institute, { students: 2 });
  await aGroup(institute, batch, 'Alpha', batch.students);
  const replies = [
    await batch.student.call(batches.get, byId(batch)),
    await itemsOf(batch.teacher, batches.students, byId(batch)),
    await itemsOf(batch.teacher, batches.groups, byId(batch)),
  ];
  expect(JSON.stringify(replies)).not.toMatch(/gmail|9876543210|enrolmentCode/);
});

test('a student is in one group of a batch at most, and stays in the batch when it is removed', async () => {
  const batch = await aBatch(institute);
  await aGroup(institute, batch, 'Alpha', batch.students);
  const beta = await aGroup(institute, batch, 'Beta', batch.students);
  const groups = await itemsOf(batch.teacher, batches.groups, byId(batch));
  expect(groups.map(({ name, students }) => [name, students.length])).toEqual([
    ['Alpha', 0],
    ['Beta', 1],
  ]);

  await institute.admin.call(batches.removeGroup, byId(beta));
  expect(await itemsOf(batch.teacher, batches.students, byId(batch))).toMatchObject([{ groupName: null }]);
});

test('ids inside a body are checked', async () => {
  const [batch, other] = [await aBatch(institute), await aBatch(institute)];
  await expect(aGroup(institute, batch, 'Alpha', other.students)).toBeRefused('not_in_batch');
  await expect(change(batch, { teacherIds: [batch.student.id] })).toBeRefused('not_a_teacher');
  await expect(change(batch, { courseId: randomUUID() })).toBeRefused('no_access');
});

test('two running batches of a course cannot share a name', async () => {
  const batch = await aBatch(institute);
  await expect(change({ ...batch, id: randomUUID() }, { name: 'MORNING' })).toBeRefused('name_taken');
});

test('an archived batch is closed to students and to changes until it is restored', async () => {
  const batch = await aBatch(institute);
  const archiveCourse = institute.admin.call(batches.saveCourse, {
    params: { id: batch.courseId },
    body: courseDetails({ archived: true }),
  });
  await expect(archiveCourse).toBeRefused('course_has_batches');

  await change(batch, { archived: true });
  expect(await itemsOf(batch.student, batches.list)).toEqual([]);
  await expect(aClass(institute, batch)).toBeRefused('batch_archived');

  await change(batch, { archived: false });
  expect(await itemsOf(batch.student, batches.list)).toHaveLength(1);
});
