import { MINUTE, plus } from './core/time';
import type {
  Choice,
  DeviceAnswer,
  KeyedQuestion,
  KeyedSection,
  Marking,
  Outcome,
  Verdict,
} from './examShapes';

// Marks have two decimals at most. Sums run in whole hundredths, so that their order cannot matter.
const hundredths = (marks: number) => Math.round(marks * 100);

export const sumMarks = (marks: number[]) => marks.reduce((sum, each) => sum + hundredths(each), 0) / 100;

/** The one deadline that screen, timer and server share. */
export function deadlineFor(
  exam: { durationMin: number; closesAt: string; stopsAtClose: boolean },
  startedAt: string,
) {
  const fullTime = plus(startedAt, exam.durationMin * MINUTE);
  return exam.stopsAtClose && exam.closesAt < fullTime ? exam.closesAt : fullTime;
}

export function examWindow(exam: { opensAt: string; closesAt: string }, now: string) {
  if (now < exam.opensAt) return 'upcoming';
  return now <= exam.closesAt ? 'open' : 'closed';
}

function keepLatest(
  answers: Iterable<DeviceAnswer>,
  keyOf: (answer: DeviceAnswer) => string,
  orderOf: (answer: DeviceAnswer) => string | number,
) {
  const latest = new Map<string, DeviceAnswer>();
  for (const answer of answers) {
    const rival = latest.get(keyOf(answer));
    if (!rival || orderOf(answer) > orderOf(rival)) latest.set(keyOf(answer), answer);
  }
  return latest;
}

/** Each question's standing answer, by question id: the counter decides within a device, the stamp between two. */
export function latestAnswers(answers: Iterable<DeviceAnswer>) {
  const perDevice = keepLatest(
    answers,
    (answer) => answer.questionId + answer.deviceId,
    (answer) => answer.counter,
  );
  return keepLatest(
    perDevice.values(),
    (answer) => answer.questionId,
    (answer) => answer.stampedAt + answer.deviceId,
  );
}

export function markQuestion(
  question: KeyedQuestion,
  marking: Marking,
  response: Choice | null,
): { verdict: Verdict; earned: number } {
  if (!response) return { verdict: 'unanswered', earned: 0 };
  return response.options[0] === question.key.options[0]
    ? { verdict: 'correct', earned: question.marks }
    : { verdict: 'wrong', earned: 0 - marking.negativeMarks };
}

export function markPaper(sections: KeyedSection[], answers: DeviceAnswer[]) {
  const standing = latestAnswers(answers);
  return sections.flatMap(({ questions, marking }) =>
    questions.map((question) => {
      const response = standing.get(question.id)?.response ?? null;
      return { question, response, ...markQuestion(question, marking, response) };
    }),
  );
}

export function scorePaper(sections: KeyedSection[], answers: DeviceAnswer[]): Outcome {
  const marked = markPaper(sections, answers);
  const counts = { correct: 0, wrong: 0, unanswered: 0 };
  for (const { verdict } of marked) counts[verdict] += 1;
  return { score: Math.max(0, sumMarks(marked.map(({ earned }) => earned))), ...counts };
}

/** How many students got each score. It stays small however many sat. */
export type ScoreTally = { score: number; students: number }[];

const headcount = (tally: ScoreTally) => tally.reduce((sum, { students }) => sum + students, 0);

export const rankIn = (tally: ScoreTally, score: number) =>
  1 + headcount(tally.filter((row) => row.score > score));

export const percentileIn = (tally: ScoreTally, score: number) =>
  (100 * headcount(tally.filter((row) => row.score <= score))) / headcount(tally);

export function summarise(tally: ScoreTally) {
  const sat = headcount(tally);
  const total = sumMarks(tally.map(({ score, students }) => score * students));
  return {
    sat,
    average: sat === 0 ? 0 : total / sat,
    top: tally.reduce((top, { score }) => Math.max(top, score), 0),
  };
}
