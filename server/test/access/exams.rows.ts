import { randomUUID } from 'node:crypto';
import { exams } from '@online-classes/contract';
import { byId } from '../factories/batches';
import { anExam, aSitting, closeAndRelease, RIGHT } from '../factories/exams';
import { itemsOf } from '../reading';
import { BATCH, OWN_STAFF, STUDENTS, STUDENTS_AND_STAFF } from './callers';
import { naming } from './inputs';

const open = naming(anExam);

async function edit(institute, batch) {
  const { id, details } = await anExam(institute, batch);
  return { params: { id }, body: { details, basedOn: 1, editorId: randomUUID() } };
}

async function closed(institute, batch) {
  const exam = await open(institute, batch);
  await batch.teacher.call(exams.close, exam);
  return exam;
}

async function answering(institute, batch) {
  const { params, deviceId, tap } = await aSitting(institute, batch.student, await anExam(institute, batch));
  return { params, body: { deviceId, answers: [tap(0, RIGHT)] } };
}

async function released(institute, batch) {
  const exam = await anExam(institute, batch);
  const sitting = await aSitting(institute, batch.student, exam);
  await closeAndRelease(batch, exam);
  return { exam, sitting, params: sitting.params };
}

async function lateDelivery(institute, batch) {
  const { exam, sitting } = await released(institute, batch);
  await sitting.submit(sitting.tap(0, RIGHT));
  const [delivery] = await itemsOf(batch.teacher, exams.lateDeliveries, byId(exam));
  return { ...byId(delivery), body: { status: 'counted' } };
}

async function rescore(institute, batch) {
  const { id, details } = await anExam(institute, batch);
  return { params: { id }, body: { sections: details.sections } };
}

async function extraTime(institute, batch) {
  const { id } = await anExam(institute, batch);
  return { params: { id, studentId: batch.student.id }, body: { minutes: 5 } };
}

async function practice(institute, batch) {
  const { exam, params } = await released(institute, batch);
  return { params, body: { questionId: exam.questions[0].id, response: { options: [RIGHT] } } };
}

export const rows = [
  [exams.list, STUDENTS_AND_STAFF, () => ({ query: { when: 'current' } })],
  [exams.get, BATCH, open],
  [exams.paper, OWN_STAFF, open],
  [exams.save, OWN_STAFF, edit],
  [exams.remove, OWN_STAFF, open],
  [exams.close, OWN_STAFF, open],
  [exams.release, OWN_STAFF, closed],
  [
    exams.start,
    ['ownStudent'],
    async (institute, batch) => ({ ...(await open(institute, batch)), body: { deviceId: randomUUID() } }),
  ],
  [exams.saveAnswers, ['ownStudent'], answering],
  [exams.submit, ['ownStudent'], answering],
  [exams.result, ['ownStudent', 'approvedParent'], released],
  [exams.review, ['ownStudent', 'approvedParent'], released],
  [exams.notebook, STUDENTS, () => ({ query: {} })],
  [exams.practise, ['ownStudent'], practice],
  [exams.previewRescore, OWN_STAFF, rescore],
  [exams.giveExtraTime, OWN_STAFF, extraTime],
  [exams.analysis, OWN_STAFF, open],
  [exams.exportRanks, OWN_STAFF, open],
  [exams.progress, OWN_STAFF, open],
  [exams.ranks, OWN_STAFF, open],
  [exams.lateDeliveries, OWN_STAFF, open],
  [exams.decideLateDelivery, OWN_STAFF, lateDelivery],
];
