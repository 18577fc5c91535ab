import { randomUUID } from 'node:crypto';
import { batches, enrolment } from '@online-classes/contract';
import { aGroup, byId, courseDetails } from '../factories/batches';
import { ADMIN, BATCH, OWN_STAFF, STUDENTS_AND_STAFF } from './callers';
import { theBatch } from './inputs';

const creating = (body) => ({ params: { id: randomUUID() }, body });

export const rows = [
  [batches.courses, ADMIN],
  [batches.course, STUDENTS_AND_STAFF, (_, batch) => byId({ id: batch.courseId })],
  [batches.saveCourse, ADMIN, () => creating(courseDetails())],
  [batches.list, STUDENTS_AND_STAFF],
  [batches.get, BATCH, theBatch],
  [batches.save, ADMIN, (_, batch) => ({ ...byId(batch), body: batch.details })],
  [batches.students, OWN_STAFF, theBatch],
  [batches.groups, OWN_STAFF, theBatch],
  [
    batches.saveGroup,
    ADMIN,
    (_, batch) => creating({ batchId: batch.id, name: randomUUID(), studentIds: [] }),
  ],
  [
    batches.removeGroup,
    ADMIN,
    async (institute, batch) => byId(await aGroup(institute, batch, randomUUID(), [])),
  ],
  [enrolment.students, ADMIN],
  [
    enrolment.enrol,
    ADMIN,
    async ({ person }, batch) => ({
      ...byId(batch),
      body: { code: (await person('student')).enrolmentCode },
    }),
  ],
  [enrolment.end, ADMIN, (_, batch) => ({ params: { id: batch.id, studentId: randomUUID() } })],
];
