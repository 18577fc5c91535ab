import { assignments } from '@online-classes/contract';
import { anAssignment, aSubmission, delivery } from '../factories/assignments';
import { BATCH, OWN_STAFF, STAFF, STUDENTS_AND_STAFF } from './callers';
import { naming, resaving } from './inputs';

const existing = naming(anAssignment);

async function verdict(institute, batch) {
  const { id, version } = await aSubmission(institute, batch.student, await anAssignment(institute, batch));
  return { params: { id }, body: { version, marks: 5, feedback: 'Show the steps.' } };
}

export const rows = [
  [assignments.list, STUDENTS_AND_STAFF, () => ({ query: { show: 'pending' } })],
  [assignments.get, BATCH, existing],
  [assignments.save, OWN_STAFF, resaving(anAssignment)],
  [assignments.remove, OWN_STAFF, existing],
  [
    assignments.submit,
    ['ownStudent'],
    async (institute, batch) => delivery(institute, batch.student, await anAssignment(institute, batch)),
  ],
  [assignments.missing, OWN_STAFF, existing],
  [assignments.submissions, STAFF, () => ({ query: { state: 'submitted' } })],
  [assignments.grade, OWN_STAFF, verdict],
  [assignments.sendBack, OWN_STAFF, verdict],
];
