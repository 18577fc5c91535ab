import { randomUUID } from 'node:crypto';
import { assignments, DAY } from '@online-classes/contract';
import { byId } from './batches';
import { aFile } from './files';

export async function anAssignment({ clock }, batch, { id = randomUUID(), ...given } = {}) {
  const details = {
    batchId: batch.id,
    title: 'Worksheet 1',
    brief: 'Solve all ten.',
    dueAt: clock.in(DAY),
    maxMarks: 20,
    fileIds: [],
    ...given,
  };
  await batch.teacher.call(assignments.save, { params: { id }, body: details });
  return { id, details };
}

/** The input of `submit`, with one photo unless `fileIds` are given. */
export const delivery = async (institute, student, assignment, given) => ({
  ...byId(assignment),
  body: {
    id: randomUUID(),
    pressedAt: institute.clock.in(0),
    fileIds: given?.fileIds ?? [(await aFile(institute, student, 'submission')).id],
    ...given,
  },
});

export const submissionOf = async (student, assignment) =>
  (await student.call(assignments.get, byId(assignment))).submission;

export async function aSubmission(institute, student, assignment, given) {
  await student.call(assignments.submit, await delivery(institute, student, assignment, given));
  return submissionOf(student, assignment);
}

export const grade = (teacher, { id, version }, marks, feedback = '') =>
  teacher.call(assignments.grade, { params: { id }, body: { version, marks, feedback } });

export const sendBack = (teacher, { id, version }, feedback = 'Blurred') =>
  teacher.call(assignments.sendBack, { params: { id }, body: { version, feedback } });
