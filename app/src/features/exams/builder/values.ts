import {
  DAY,
  exams,
  Id,
  isBlank,
  type KeyedQuestion,
  type KeyedSection,
  MINUTE,
  PaperWarning,
  type QuestionKind,
  toInstant,
} from '@online-classes/contract';
import { v4 as newId } from 'uuid';
import * as z from 'zod';

export const BuilderValues = exams.save.body.extend({
  id: Id,
  /** What an import asked the teacher to check: by question id, and for the file as a whole. */
  warnings: z.record(z.string(), z.array(PaperWarning)),
});
export type BuilderValues = z.infer<typeof BuilderValues>;

export const OF_FILE = 'file';

export type QuestionPath = `details.sections.${number}.questions.${number}`;

const USUAL_OPTIONS = 4;

/** The form fills a field that has no value from the question that first stood in that place, so none is left out. */
const withAllFields = (question: KeyedQuestion): KeyedQuestion => ({
  pictures: [],
  solutionPictures: [],
  otherKeys: [],
  subject: '',
  chapter: '',
  ...question,
  options: question.options.map((option) => ({ pictures: [], ...option })),
});

export const filled = (sections: KeyedSection[]) =>
  sections.map((section) => ({
    ...section,
    marking: { partialMarks: 0, ...section.marking },
    questions: section.questions.map(withAllFields),
  }));

export const blankOptions = (kind: QuestionKind) =>
  Array.from({ length: kind === 'numeric' ? 0 : USUAL_OPTIONS }, () => ({ text: '' }));

/** It takes after the question given. */
export const blankQuestion = ({
  kind = 'single',
  marks = 4,
  subject = '',
  chapter = '',
}: Partial<KeyedQuestion> = {}) =>
  withAllFields({
    id: newId(),
    kind,
    text: '',
    options: blankOptions(kind),
    key: { options: [] },
    marks,
    solution: '',
    subject,
    chapter,
  });

export const isWritten = (question: KeyedQuestion) =>
  ![question, ...question.options].every(isBlank) || question.solution !== '';

export function blankExam(now: number): BuilderValues {
  const thisMinute = Math.floor(now / MINUTE) * MINUTE;
  return {
    id: newId(),
    basedOn: 0,
    editorId: newId(),
    warnings: {},
    details: {
      title: '',
      batchIds: [],
      durationMin: 30,
      opensAt: toInstant(thisMinute),
      closesAt: toInstant(thisMinute + DAY),
      stopsAtClose: false,
      holdsScores: false,
      published: false,
      pdfId: null,
      preset: null,
      sections: filled([
        { id: newId(), title: '', marking: { negativeMarks: 1 }, questions: [blankQuestion()] },
      ]),
    },
  };
}
