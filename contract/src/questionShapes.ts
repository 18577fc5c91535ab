import * as z from 'zod';
import { Id } from './core/fields';

export const MAX_QUESTIONS = 1000;
export const MAX_SECTIONS = 20;
export const MIN_OPTIONS = 2;
export const MAX_OPTIONS = 6;
export const MAX_PICTURES = 4;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_OPTION_LENGTH = 2000;
export const MAX_LABEL_LENGTH = 80;

const Marks = z.number().min(0).max(1000).multipleOf(0.01, 'two_decimals');
const Label = z.string().trim().max(MAX_LABEL_LENGTH);

/** Options, by position. */
const Positions = z
  .array(
    z
      .int()
      .min(0)
      .max(MAX_OPTIONS - 1),
  )
  .max(MAX_OPTIONS);

export const StudentResponse = z.union([
  z.object({ options: Positions.min(1) }),
  z.object({ value: z.number() }),
]);
export type StudentResponse = z.infer<typeof StudentResponse>;

/** The right options or, with none, the values that count as right, both ends included. */
export const AnswerKey = z.object({
  options: Positions,
  range: z.object({ from: z.number(), to: z.number() }).optional(),
});
export type AnswerKey = z.infer<typeof AnswerKey>;

/** Uploaded images, with the size to leave room for. */
export const Pictures = z
  .array(z.object({ id: Id, width: z.int32().min(1), height: z.int32().min(1) }))
  .max(MAX_PICTURES);
export type Pictures = z.infer<typeof Pictures>;

export const QuestionKind = z.enum(['single', 'multiple', 'numeric']);
export type QuestionKind = z.infer<typeof QuestionKind>;

/** A question as a student gets it during the test. It has no place for the key. */
export const Question = z.object({
  id: Id,
  kind: QuestionKind,
  text: z.string().trim().max(MAX_TEXT_LENGTH),
  pictures: Pictures.optional(),
  options: z
    .array(z.object({ text: z.string().trim().max(MAX_OPTION_LENGTH), pictures: Pictures.optional() }))
    .max(MAX_OPTIONS),
  marks: Marks.min(0.01),
});
export type Question = z.infer<typeof Question>;

/** What a faulty question is worth: its marks to everyone who sat, or nothing, out of a smaller total. */
export const Ruling = z.enum(['bonus', 'dropped']);

/** It may be unfinished, as it is while being typed or just after an import. */
export const KeyedQuestion = Question.extend({
  key: AnswerKey,
  /** Answers that are accepted as well. */
  otherKeys: z.array(AnswerKey).max(MAX_OPTIONS).optional(),
  ruling: Ruling.nullish(),
  solution: z.string().trim().max(MAX_TEXT_LENGTH),
  solutionPictures: Pictures.optional(),
  subject: Label.optional(),
  chapter: Label.optional(),
  /** Its place in the file that was last imported, whose printed key the teacher may have yet to copy. */
  numberInFile: z.int32().min(1).nullish(),
});
export type KeyedQuestion = z.infer<typeof KeyedQuestion>;

export const keysOf = ({ key, otherKeys = [] }: Pick<KeyedQuestion, 'key' | 'otherKeys'>) => [
  key,
  ...otherKeys,
];

export function keyFits({ options, range }: AnswerKey, question: { kind: QuestionKind; options: unknown[] }) {
  if (question.kind === 'numeric')
    return options.length === 0 && range !== undefined && range.from <= range.to;
  return (
    range === undefined &&
    (question.kind === 'single' ? options.length === 1 : options.length > 0) &&
    options.every((option, index) => option < question.options.length && options.indexOf(option) === index)
  );
}

export const isBlank = ({ text, pictures = [] }: { text: string; pictures?: unknown[] }) =>
  text.trim() === '' && pictures.length === 0;

const WrittenQuestion = KeyedQuestion.superRefine((question, context) => {
  const fault = (message: string, ...path: (string | number)[]) =>
    context.addIssue({ code: 'custom', message, path });
  const numeric = question.kind === 'numeric';
  if (isBlank(question)) fault('required', 'text');
  for (const [index, option] of question.options.entries())
    if (isBlank(option)) fault('required', 'options', index, 'text');
  if (numeric ? question.options.length > 0 : question.options.length < MIN_OPTIONS)
    fault('option_count', 'key');
});

export function keyFault(question: KeyedQuestion) {
  if (keysOf(question).every((key) => keyFits(key, question))) return undefined;
  return question.kind === 'numeric' ? 'value_missing' : 'key_missing';
}

/** A draft can wait for its keys, which often come from another teacher. */
export const isSavable = (question: KeyedQuestion, published: boolean) =>
  WrittenQuestion.safeParse(question).success && !(published && keyFault(question));

export const Marking = z.object({
  negativeMarks: Marks,
  /** For each right option of an incomplete answer that has no wrong one. At 0, such an answer is wrong. */
  partialMarks: Marks.optional(),
});
export type Marking = z.infer<typeof Marking>;

const SectionHead = z.object({ id: Id, title: Label, marking: Marking });

export const Section = SectionHead.extend({ questions: z.array(Question) });
export type Section = z.infer<typeof Section>;

export const KeyedSection = SectionHead.extend({
  questions: z.array(WrittenQuestion).min(1).max(MAX_QUESTIONS),
});
export type KeyedSection = z.infer<typeof KeyedSection>;

export const questionsOf = <Item>(sections: { questions: Item[] }[]) =>
  sections.flatMap(({ questions }) => questions);

const allDifferent = (items: { id: string }[]) => new Set(items.map(({ id }) => id)).size === items.length;

export const KeyedPaper = z
  .array(KeyedSection)
  .min(1)
  .max(MAX_SECTIONS)
  .refine((sections) => allDifferent(sections) && allDifferent(questionsOf(sections)), 'repeated_id')
  .refine((sections) => questionsOf(sections).length <= MAX_QUESTIONS, 'too_many_questions')
  .refine((sections) => questionsOf(sections).some(({ ruling }) => ruling !== 'dropped'), 'all_dropped');

const shownParts = (questions: Question[]) =>
  questions.flatMap((question) => [question, ...question.options]);

/** Every picture that a student sees during the test. */
export const picturesOf = (sections: Section[]) =>
  shownParts(questionsOf(sections)).flatMap(({ pictures = [] }) => pictures);

/** Every text that a student sees during the test. */
export const shownTexts = (questions: Question[]) => shownParts(questions).map(({ text }) => text);

export const allTexts = (questions: { text: string; options: { text: string }[]; solution: string }[]) =>
  questions.flatMap(({ text, options, solution }) => [
    text,
    ...options.map((option) => option.text),
    solution,
  ]);
