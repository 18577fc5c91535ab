import * as z from 'zod';
import { Id, Instant, Person, Title } from './core/fields';

export const MAX_QUESTIONS = 500;
export const OPTIONS_PER_QUESTION = 4;

const Marks = z.number().min(0).max(1000).multipleOf(0.01, 'two_decimals');

/** The chosen options, by position. A key has the same shape as a student's response. */
export const Choice = z.object({
  options: z
    .array(
      z
        .int()
        .min(0)
        .max(OPTIONS_PER_QUESTION - 1),
    )
    .length(1, 'key_missing'),
});
export type Choice = z.infer<typeof Choice>;

export const MAX_PICTURES = 4;

/** Uploaded images, with the size to leave room for. */
export const Pictures = z
  .array(z.object({ id: Id, width: z.int32().min(1), height: z.int32().min(1) }))
  .max(MAX_PICTURES);
export type Pictures = z.infer<typeof Pictures>;

/** A question as a student gets it during the test. It has no place for the key. */
export const Question = z.object({
  id: Id,
  kind: z.enum(['single']),
  text: z.string().trim().min(1).max(10_000),
  pictures: Pictures.optional(),
  options: z.array(z.object({ text: z.string().trim().min(1).max(2000) })).length(OPTIONS_PER_QUESTION),
  marks: Marks.min(0.01),
});
export type Question = z.infer<typeof Question>;

export const KeyedQuestion = Question.extend({ key: Choice, solution: z.string().trim().max(10_000) });
export type KeyedQuestion = z.infer<typeof KeyedQuestion>;

export const Marking = z.object({ negativeMarks: Marks });
export type Marking = z.infer<typeof Marking>;

const SectionHead = z.object({ id: Id, title: z.string().trim().max(80), marking: Marking });

export const Section = SectionHead.extend({ questions: z.array(Question) });
export type Section = z.infer<typeof Section>;

/** Every picture that a student sees during the test. */
export const picturesOf = (sections: Section[]) =>
  sections.flatMap(({ questions }) => questions.flatMap(({ pictures = [] }) => pictures));

export const KeyedSection = SectionHead.extend({
  questions: z.array(KeyedQuestion).min(1).max(MAX_QUESTIONS),
});
export type KeyedSection = z.infer<typeof KeyedSection>;

const ExamSettings = z.object({
  title: Title,
  durationMin: z.int().min(1).max(600),
  opensAt: Instant,
  /** The last moment to start. */
  closesAt: Instant,
  /** Everyone stops at `closesAt`, however late they started. */
  stopsAtClose: z.boolean(),
  /** Scores and ranks stay hidden until release. */
  holdsScores: z.boolean(),
});

const allDifferent = (items: { id: string }[]) => new Set(items.map(({ id }) => id)).size === items.length;

export const ExamDetails = ExamSettings.extend({
  batchIds: z.array(Id).length(1, 'required'),
  published: z.boolean(),
  sections: z
    .array(KeyedSection)
    .length(1)
    .refine((sections) => allDifferent(sections.flatMap(({ questions }) => questions)), 'repeated_id'),
}).refine(({ opensAt, closesAt }) => opensAt <= closesAt, {
  path: ['closesAt'],
  error: 'closes_before_opening',
});
export type ExamDetails = z.infer<typeof ExamDetails>;

export const AttemptState = z.enum(['in_progress', 'submitted', 'auto_submitted']);
export type AttemptState = z.infer<typeof AttemptState>;

export const Exam = ExamSettings.extend({
  id: Id,
  published: z.boolean(),
  released: z.boolean(),
  /** Grows with each correction. */
  revision: z.int(),
  batchNames: z.array(z.string()),
  questionCount: z.int(),
  maxScore: z.number(),
  markings: z.array(Marking),
  /** A student's own attempt. Its score is null while scores are held. */
  attempt: z
    .object({ id: Id, state: AttemptState, deadlineAt: Instant, score: z.number().nullable() })
    .nullable(),
});
export type Exam = z.infer<typeof Exam>;

export const Answer = z.object({
  questionId: Id,
  /** Null clears the answer. */
  response: Choice.nullable(),
  /** Grows with each tap on one device. */
  counter: z.int32().min(1),
  /** The server's time at the tap, as the device reckons it. */
  stampedAt: Instant,
});
export type Answer = z.infer<typeof Answer>;

export const DeviceAnswer = Answer.extend({ deviceId: Id });
export type DeviceAnswer = z.infer<typeof DeviceAnswer>;

export const MAX_ANSWERS_PER_DELIVERY = 5000;

export const AnswerDelivery = z.object({
  deviceId: Id,
  answers: z.array(Answer).max(MAX_ANSWERS_PER_DELIVERY),
});
export type AnswerDelivery = z.infer<typeof AnswerDelivery>;

/** All that a device needs to carry a test through with no network. */
export const Sitting = z.object({
  attemptId: Id,
  revision: z.int(),
  title: z.string(),
  deadlineAt: Instant,
  sections: z.array(Section),
  pictureUrls: z.array(z.object({ id: Id, url: z.string() })).default([]),
  answers: z.array(DeviceAnswer),
});
export type Sitting = z.infer<typeof Sitting>;

export const LateStatus = z.enum(['counted', 'waiting', 'refused']);
export type LateStatus = z.infer<typeof LateStatus>;

export const Outcome = z.object({ score: z.number(), correct: z.int(), wrong: z.int(), unanswered: z.int() });
export type Outcome = z.infer<typeof Outcome>;

export const Result = z.object({
  state: AttemptState,
  submittedAt: Instant,
  /** Null while scores are held. */
  figures: Outcome.extend({
    rank: z.int(),
    outOf: z.int(),
    comparison: z.object({
      /** Null when the student has no group, and the comparison is with the batch. */
      groupName: z.string().nullable(),
      sat: z.int(),
      average: z.number(),
      top: z.number(),
      percentile: z.number(),
    }),
  }).nullable(),
  lateDeliveries: z.array(z.object({ id: Id, status: LateStatus, inTime: z.int(), tooLate: z.int() })),
});
export type Result = z.infer<typeof Result>;

export const Verdict = z.enum(['correct', 'wrong', 'unanswered']);
export type Verdict = z.infer<typeof Verdict>;

export const ReviewedQuestion = KeyedQuestion.extend({
  response: Choice.nullable(),
  verdict: Verdict,
  earned: z.number(),
});
export type ReviewedQuestion = z.infer<typeof ReviewedQuestion>;

export const RankedStudent = Person.extend({
  /** Null for a student who has not started. */
  state: AttemptState.nullable(),
  submittedAt: Instant.nullable(),
  score: z.number().nullable(),
  rank: z.int().nullable(),
});
export type RankedStudent = z.infer<typeof RankedStudent>;

export const LateChange = z.object({
  number: z.int(),
  before: Choice.nullable(),
  after: Choice.nullable(),
  inTime: z.boolean(),
});
export type LateChange = z.infer<typeof LateChange>;

export const LateDelivery = z.object({
  id: Id,
  studentName: z.string(),
  status: LateStatus,
  deadlineAt: Instant,
  receivedAt: Instant,
  changes: z.array(LateChange),
  scoreWithout: z.number(),
  scoreWith: z.number(),
});
export type LateDelivery = z.infer<typeof LateDelivery>;
