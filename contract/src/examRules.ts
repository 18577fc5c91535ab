import { MINUTE, plus } from './core/time';
import type { Correction, DeviceAnswer, Outcome, Verdict } from './examShapes';
import { spellKey, spellKeys } from './examKeys';
import {
  type AnswerKey,
  type KeyedQuestion,
  type KeyedSection,
  keysOf,
  type Marking,
  questionsOf,
  type StudentResponse,
} from './questionShapes';

// Marks have two decimals at most. Sums run in whole hundredths, so that their order cannot matter.
const hundredths = (marks: number) => Math.round(marks * 100);

export const sumMarks = (marks: number[]) => marks.reduce((sum, each) => sum + hundredths(each), 0) / 100;

/** The one deadline that screen, timer and server share. Extra time also runs past a common stop. */
export function deadlineFor(
  exam: { durationMin: number; closesAt: string; stopsAtClose: boolean; extraMin: number },
  startedAt: string,
) {
  const fullTime = plus(startedAt, exam.durationMin * MINUTE);
  return plus(
    exam.stopsAtClose && exam.closesAt < fullTime ? exam.closesAt : fullTime,
    exam.extraMin * MINUTE,
  );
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

export const optionsIn = (response: StudentResponse | null) =>
  response && 'options' in response ? response.options : [];

const isWithin = (some: number[], all: number[]) => some.every((option) => all.includes(option));

function meets({ options, range }: AnswerKey, response: StudentResponse) {
  if ('value' in response)
    return range !== undefined && range.from <= response.value && response.value <= range.to;
  return isWithin(response.options, options) && isWithin(options, response.options);
}

export const isRight = (question: KeyedQuestion, response: StudentResponse) =>
  keysOf(question).some((key) => meets(key, response));

/** True when options were chosen and none of them is wrong. */
export const isPartlyRight = (question: KeyedQuestion, response: StudentResponse) =>
  'options' in response && keysOf(question).some((key) => isWithin(response.options, key.options));

export function markQuestion(
  question: KeyedQuestion,
  { negativeMarks, partialMarks = 0 }: Marking,
  response: StudentResponse | null,
): { verdict: Verdict; earned: number } {
  const { ruling, marks } = question;
  if (ruling) return { verdict: ruling, earned: ruling === 'bonus' ? marks : 0 };
  if (!response) return { verdict: 'unanswered', earned: 0 };
  if (isRight(question, response)) return { verdict: 'correct', earned: marks };
  if (partialMarks === 0 || !isPartlyRight(question, response))
    return { verdict: 'wrong', earned: 0 - negativeMarks };
  const earned = (hundredths(partialMarks) * new Set(optionsIn(response)).size) / 100;
  return { verdict: 'partial', earned: Math.min(marks, earned) };
}

export const maxScoreOf = (questions: KeyedQuestion[]) =>
  sumMarks(questions.map(({ marks, ruling }) => (ruling === 'dropped' ? 0 : marks)));

/** Whether a question goes into the student's notebook. */
export const needsPractice = ({ verdict }: { verdict: Verdict }) =>
  verdict === 'wrong' || verdict === 'partial' || verdict === 'unanswered';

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
  const counts = { correct: 0, partial: 0, wrong: 0, unanswered: 0 };
  for (const { verdict } of marked)
    if (verdict !== 'dropped') counts[verdict === 'bonus' ? 'correct' : verdict] += 1;
  return { score: Math.max(0, sumMarks(marked.map(({ earned }) => earned))), ...counts };
}

function changeTo(before: KeyedQuestion, after: KeyedQuestion): Correction['change'] | undefined {
  if (after.ruling && after.ruling !== before.ruling) return after.ruling;
  if (spellKeys(before) !== spellKeys(after)) {
    const accepted = keysOf(after).map(spellKey);
    return keysOf(before).every((key) => accepted.includes(spellKey(key))) ? 'second_answer' : 'key';
  }
  if (before.ruling && !after.ruling) return 'restored';
  return before.marks === after.marks ? undefined : 'marks';
}

/** All that can move a score between two versions of one paper. */
export function correctionsBetween(before: KeyedSection[], after: KeyedSection[]) {
  const old = questionsOf(before);
  const corrections = questionsOf(after).flatMap((question, index): Correction[] => {
    const change = changeTo(old[index] ?? question, question);
    return change ? [{ number: index + 1, change }] : [];
  });
  const schemeOf = (paper: KeyedSection[]) =>
    paper.map(({ marking }) => [marking.negativeMarks, marking.partialMarks ?? 0]).join();
  if (schemeOf(before) !== schemeOf(after)) corrections.push({ number: null, change: 'marks' });
  return corrections;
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
