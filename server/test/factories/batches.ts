import { randomUUID } from 'node:crypto';
import { batches, enrolment } from '@online-classes/contract';

export const byId = ({ id }) => ({ params: { id } });

export const courseDetails = (details) => ({
  title: `Course ${randomUUID()}`,
  description: '',
  subjects: ['Physics', 'Mathematics'],
  archived: false,
  ...details,
});

export const enrol = ({ admin }, batch, student) =>
  admin.call(enrolment.enrol, { ...byId(batch), body: { code: student.enrolmentCode } });

export const unenrol = ({ admin }, batch, student) =>
  admin.call(enrolment.end, { params: { id: batch.id, studentId: student.id } });

/** A course with one batch, its teacher and its students. */
export async function aBatch(institute, { students: count = 1, course } = {}) {
  const { admin, person } = institute;
  const [id, courseId] = [randomUUID(), randomUUID()];
  const teacher = await person('teacher');
  const details = { courseId, name: 'Morning', teacherIds: [teacher.id], archived: false };
  await admin.call(batches.saveCourse, { params: { id: courseId }, body: courseDetails(course) });
  await admin.call(batches.save, { params: { id }, body: details });

  const students = [];
  while (students.length < count) {
    students.push(await person('student'));
    await enrol(institute, { id }, students.at(-1));
  }
  return { id, courseId, details, teacher, students, student: students[0] };
}

export async function aGroup({ admin }, batch, name, students) {
  const id = randomUUID();
  await admin.call(batches.saveGroup, {
    params: { id },
    body: { batchId: batch.id, name, studentIds: students.map((student) => student.id) },
  });
  return { id };
}

export const aLink = ({ db, clock }, parent, child, status = 'approved') =>
  db
    .insertInto('parentLinks')
    .values({ parentId: parent.id, studentId: child.id, status, createdAt: clock.in(0) })
    .returning('id')
    .executeTakeFirstOrThrow();

export async function aParent(institute, child, status) {
  const parent = await institute.person('parent');
  return { ...parent, link: await aLink(institute, parent, child, status) };
}
