import { randomUUID } from 'node:crypto';
import { exams, HOUR, questionsOf } from '@online-classes/contract';
import { byId } from './batches';

/** Every question that these factories make has its first option as the key. */
export const RIGHT = 0;
export const WRONG = 1;

export const aQuestion = (number, changes) => ({
  id: randomUUID(),
  kind: 'single',
  text: `What is ${number} + ${number}?`,
  options: [0, 1, 2, 3].map((error) => ({ text: String(2 * number + error) })),
  key: { options: [RIGHT] },
  marks: 4,
  pictures: [],
  solution: `Double ${number}.`,
  ...{ solutionPictures: [], otherKeys: [], ruling: null, numberInFile: null, subject: '', chapter: '' },
  ...changes,
});

export const aSection = (title, marking, questions) => ({ id: randomUUID(), title, marking, questions });

/** One of each kind, marked as in JEE Advanced. The keys are A, ACD, and 2.3 to 2.4. */
export const mixedSections = () => [
  aSection('One correct', { negativeMarks: 1 }, [aQuestion(1, { marks: 3 })]),
  aSection('Several', { negativeMarks: 2, partialMarks: 1 }, [
    aQuestion(2, { kind: 'multiple', key: { options: [0, 2, 3] } }),
  ]),
  aSection('Numerical', { negativeMarks: 0 }, [
    aQuestion(3, { kind: 'numeric', options: [], key: { options: [], range: { from: 2.3, to: 2.4 } } }),
  ]),
];

export const examDetails = ({ clock }, batch, { questions = 4, negativeMarks = 1, ...details } = {}) => ({
  title: 'Weekly test',
  batchIds: [batch.id],
  durationMin: 10,
  opensAt: clock.in(0),
  closesAt: clock.in(HOUR),
  stopsAtClose: false,
  holdsScores: false,
  published: true,
  pdfId: null,
  preset: null,
  sections: [
    {
      id: randomUUID(),
      title: '',
      marking: { negativeMarks },
      questions: Array.from({ length: questions }, (_, index) => aQuestion(index + 1)),
    },
  ],
  ...details,
});

export async function anExam(institute, batch, options) {
  const [id, editorId] = [randomUUID(), randomUUID()];
  const details = examDetails(institute, batch, options);
  const save = (changes) =>
    batch.teacher.call(exams.save, {
      params: { id },
      body: { details: { ...details, ...changes }, basedOn: 0, editorId },
    });
  await save();
  return { id, details, questions: questionsOf(details.sections), save };
}

/** One device on which a student has a test open. */
export async function aSitting({ clock }, student, exam) {
  const deviceId = randomUUID();
  const sitting = await student.call(exams.start, { ...byId(exam), body: { deviceId } });
  const params = { id: sitting.attemptId };
  let counter = 0;
  return {
    ...sitting,
    params,
    deviceId,
    /** Makes the answer without sending it. `option` is a position, or a whole response. */
    tap: (index, option, stampedAt = clock.in(0)) => ({
      questionId: exam.questions[index].id,
      response: typeof option === 'number' ? { options: [option] } : option,
      counter: ++counter,
      stampedAt,
    }),
    save: (...answers) => student.call(exams.saveAnswers, { params, body: { deviceId, answers } }),
    submit: (...answers) => student.call(exams.submit, { params, body: { deviceId, answers } }),
    result: () => student.call(exams.result, { params }),
    figures: async () => (await student.call(exams.result, { params })).figures,
  };
}

export async function aFinishedSitting(institute, student, exam, options) {
  const sitting = await aSitting(institute, student, exam);
  await sitting.submit(...options.map((option, index) => sitting.tap(index, option)));
  return sitting;
}

export async function closeAndRelease({ teacher }, exam) {
  await teacher.call(exams.close, byId(exam));
  await teacher.call(exams.release, byId(exam));
}
