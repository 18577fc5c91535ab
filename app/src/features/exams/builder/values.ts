import {
  DAY,
  exams,
  Id,
  type KeyedQuestion,
  MINUTE,
  OPTIONS_PER_QUESTION,
  toInstant,
} from '@online-classes/contract';
import { v4 as newId } from 'uuid';
import type * as z from 'zod';

export const BuilderValues = exams.save.body.extend({ id: Id });
export type BuilderValues = z.infer<typeof BuilderValues>;

export const QUESTIONS = 'details.sections.0.questions';

export const blankQuestion = (marks = 4): KeyedQuestion => ({
  id: newId(),
  kind: 'single',
  text: '',
  options: Array.from({ length: OPTIONS_PER_QUESTION }, () => ({ text: '' })),
  key: { options: [] },
  marks,
  solution: '',
});

export function blankExam(now: number): BuilderValues {
  const thisMinute = Math.floor(now / MINUTE) * MINUTE;
  return {
    id: newId(),
    basedOn: 0,
    editorId: newId(),
    details: {
      title: '',
      batchIds: [],
      durationMin: 30,
      opensAt: toInstant(thisMinute),
      closesAt: toInstant(thisMinute + DAY),
      stopsAtClose: false,
      holdsScores: false,
      published: false,
      sections: [{ id: newId(), title: '', marking: { negativeMarks: 1 }, questions: [blankQuestion()] }],
    },
  };
}
