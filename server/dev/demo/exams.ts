import { randomUUID } from 'node:crypto';
import {
  exams,
  type KeyedQuestion,
  type KeyedSection,
  markSheets,
  MINUTE,
  plus,
  questionsOf,
} from '@online-classes/contract';
import { advancedPaper } from './advancedPaper';
import type { DemoInstitute } from './people';
import { algebra, kinematics, lawsOfMotion, moleConcept } from './questions';
import type { Actor, Stage } from './stage';

interface DemoExam {
  teacher: Actor;
  title: string;
  questions?: KeyedQuestion[];
  sections?: KeyedSection[];
  days: [opens: number, closes: number];
  sitters?: Actor[];
  status?: 'draft' | 'released';
}

export async function seedExams(stage: Stage, { teachers, jeeMorning, student: demoStudent }: DemoInstitute) {
  // The demo student gets one more right in each test, so that the charts show a steady rise.
  let known = 1;

  async function sit(student: Actor, examId: string, questions: KeyedQuestion[], startAt: string) {
    const deviceId = randomUUID();
    stage.travelTo(startAt);
    const { attemptId } = await student.call(exams.start, { params: { id: examId }, body: { deviceId } });

    const stampedAt = plus(startAt, stage.roll(4, 9) * MINUTE);
    if (student === demoStudent) known += 1;
    const answers = questions.map(({ id: questionId, key }, index) => {
      const pick = (choice: number) => (key.range ? { value: choice } : { options: [choice] });
      const right = key.range ? pick(key.range.from) : key;
      const guess = stage.roll(1, 3) === 1 ? null : pick(stage.roll(0, 3));
      const byChance = stage.roll(1, 10) <= 6 ? right : guess;
      const byStudy = index < known ? right : null;
      return { questionId, response: student === demoStudent ? byStudy : byChance, counter: 1, stampedAt };
    });
    const times = questions.map(({ id }) => ({ questionId: id, seconds: stage.roll(15, 40) }));
    stage.travelTo(stampedAt);
    await student.call(exams.submit, { params: { id: attemptId }, body: { deviceId, answers, times } });
  }

  async function hold({ teacher, title, days: [opens, closes], sitters = [], status, ...paper }: DemoExam) {
    const {
      questions = [],
      sections = [{ id: randomUUID(), title: '', marking: { negativeMarks: 1 }, questions }],
    } = paper;
    const params = { id: randomUUID() };
    const details = {
      title,
      batchIds: [jeeMorning.id],
      durationMin: 10,
      opensAt: stage.at(opens, 9),
      closesAt: stage.at(closes, 21),
      stopsAtClose: false,
      holdsScores: false,
      published: status !== 'draft',
      sections,
    };
    stage.travelTo(stage.at(Math.min(opens - 2, -1), 16));
    await teacher.call(exams.save, { params, body: { details, basedOn: 0, editorId: randomUUID() } });
    for (const student of sitters)
      await sit(
        student,
        params.id,
        questionsOf(sections),
        plus(details.opensAt, stage.roll(0, 600) * MINUTE),
      );
    if (status !== 'released') return;
    stage.travelTo(stage.at(closes + 1, 9));
    await teacher.call(exams.release, { params });
  }

  const { students } = jeeMorning;
  const { Physics, Chemistry, Mathematics } = teachers;
  const term: DemoExam[] = [
    {
      teacher: Chemistry,
      title: 'Mole concept quiz',
      questions: moleConcept,
      days: [-8, -8],
      sitters: students.slice(0, 16),
      status: 'released',
    },
    {
      teacher: Physics,
      title: 'Kinematics weekly test',
      questions: kinematics,
      days: [-5, -5],
      sitters: students.slice(0, 17),
      status: 'released',
    },
    {
      teacher: Physics,
      title: 'JEE Advanced pattern test',
      sections: advancedPaper,
      days: [-3, -3],
      sitters: students.slice(0, 16),
      status: 'released',
    },
    {
      teacher: Mathematics,
      title: 'Algebra weekly test',
      questions: algebra,
      days: [-2, -2],
      sitters: students.slice(0, 15),
    },
    {
      teacher: Physics,
      title: 'Laws of motion quiz',
      questions: lawsOfMotion,
      days: [-1, 6],
      sitters: students.slice(2, 13),
    },
    { teacher: Physics, title: 'JEE Advanced pattern retest', sections: advancedPaper, days: [-1, 7] },
    {
      teacher: Physics,
      title: 'Mid-term mock test',
      questions: [...kinematics, ...moleConcept, ...algebra],
      days: [5, 5],
    },
    {
      teacher: Physics,
      title: 'Mechanics revision',
      questions: [...kinematics, ...lawsOfMotion],
      days: [12, 13],
      status: 'draft',
    },
  ];
  for (const exam of term) await hold(exam);

  const params = { id: randomUUID() };
  stage.travelTo(stage.at(-24, 18));
  await Physics.call(markSheets.save, {
    params,
    body: {
      title: 'Written entrance check',
      batchIds: [jeeMorning.id],
      heldAt: stage.at(-24, 10),
      maxScore: 50,
    },
  });
  await Physics.call(markSheets.enter, {
    params,
    body: { entries: students.map(({ id }, index) => ({ studentId: id, score: 20 + ((index * 7) % 27) })) },
  });
}
