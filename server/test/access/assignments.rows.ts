import { assignments } from '@online-classes/contract';
import { anAssignment, aSubmission, delivery } from '../factories/assignments';
import { byId } from '../factories/batches';
import { BATCH, OWN_STAFF, STUDENTS_AND_STAFF } from './callers';

const existing = async (institute, batch) => byId(await anAssignment(institute, batch));

async function edit(institute, batch) {
  const { id, details } = await anAssignment(institute, batch);
  return { params: { id }, body: details };
}

async function verdict(institute, batch) {
  const { id, version } = await aSubmission(institute, batch.student, await anAssignment(institute, batch));
  return { params: { id }, body: { version, marks: 5, feedback: 'Show the steps.' } };
}

export const rows = [
  [assignments.list, STUDENTS_AND_STAFF, () => ({ query: { show: 'pending' } })],
  [assignments.get, BATCH, existing],
  [assignments.save, OWN_STAFF, edit],
  [assignments.remove, OWN_STAFF, existing],
  [
    assignments.submit,
    ['ownStudent'],
    async (institute, batch) => delivery(institute, batch.student, await anAssignment(institute, batch)),
  ],
  [assignments.missing, OWN_STAFF, existing],
  [assignments.submissions, ['otherTeacher', ...OWN_STAFF], () => ({ query: { state: 'submitted' } })],
  [assignments.grade, OWN_STAFF, verdict],
  [assignments.sendBack, OWN_STAFF, verdict],
];
