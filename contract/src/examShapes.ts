import * as z from 'zod';
import { Id, Instant, Person, Title } from './core/fields';
import { PresetName } from './examPresets';
import {
  KeyedPaper,
  keyFault,
  KeyedQuestion,
  Marking,
  MAX_QUESTIONS,
  Ruling,
  Section,
  StudentResponse,
} from './questionShapes';
import { Formulas } from './richText';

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

export const BatchIds = z
  .array(Id)
  .min(1, 'required')
  .max(500)
  .overwrite((ids) => [...new Set(ids)]);

export const ExamDetails = ExamSettings.extend({
  batchIds: BatchIds,
  published: z.boolean(),
  sections: KeyedPaper,
  /** An uploaded PDF that holds the questions. The sections are then its answer grid. */
  pdfId: Id.nullish(),
  /** The pattern that the builder sorts further questions by. */
  preset: PresetName.nullish(),
})
  .refine(({ opensAt, closesAt }) => opensAt <= closesAt, {
    path: ['closesAt'],
    error: 'closes_before_opening',
  })
  .superRefine(({ published, sections }, context) => {
    if (!published) return;
    for (const [section, { questions }] of sections.entries())
      for (const [index, question] of questions.entries()) {
        const message = keyFault(question);
        if (message)
          context.addIssue({
            code: 'custom',
            message,
            path: ['sections', section, 'questions', index, 'key'],
          });
      }
  });
export type ExamDetails = z.infer<typeof ExamDetails>;

export const AttemptState = z.enum(['in_progress', 'submitted', 'auto_submitted']);
export type AttemptState = z.infer<typeof AttemptState>;

/** One change to the marking of a test that students had sat. `number` is null for a section's scheme. */
export const Correction = z.object({
  number: z.int().nullable(),
  change: z.enum(['key', 'second_answer', ...Ruling.options, 'restored', 'marks']),
});
export type Correction = z.infer<typeof Correction>;

export const Rescoring = z.object({ corrections: z.array(Correction), reason: z.string() });
export type Rescoring = z.infer<typeof Rescoring>;

export const Exam = ExamSettings.extend({
  id: Id,
  published: z.boolean(),
  released: z.boolean(),
  /** Grows with each correction. */
  revision: z.int(),
  batchNames: z.array(z.string()),
  questionCount: z.int(),
  maxScore: z.number(),
  markings: z.array(Marking.extend({ title: z.string().default('') })),
  durationMin: z.int(),
  /** Written on paper: it has marks, and no questions or length. */
  onPaper: z.boolean().default(false),
  /** A student's own extra time. */
  extraMin: z.int().default(0),
  /** Empty until release, since a change in one's score would then tell how one did on that question. */
  rescorings: z.array(Rescoring).default([]),
  /** A student's own attempt. Its score is null while scores are held. */
  attempt: z
    .object({ id: Id, state: AttemptState, deadlineAt: Instant, score: z.number().nullable() })
    .nullable(),
});
export type Exam = z.infer<typeof Exam>;

export const Answer = z.object({
  questionId: Id,
  /** Null clears the answer. */
  response: StudentResponse.nullable(),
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
  /** How long this device has shown each question so far. */
  times: z
    .array(z.object({ questionId: Id, seconds: z.int().min(0).max(86_400) }))
    .max(MAX_QUESTIONS)
    .optional(),
});
export type AnswerDelivery = z.infer<typeof AnswerDelivery>;

/** All that a device needs to carry a test through with no network. */
export const Sitting = z.object({
  attemptId: Id,
  revision: z.int(),
  title: z.string(),
  deadlineAt: Instant,
  sections: z.array(Section),
  formulas: Formulas.optional(),
  pdfId: Id.nullish(),
  /** Of the pictures and the PDF. */
  pictureUrls: z.array(z.object({ id: Id, url: z.string() })).default([]),
  answers: z.array(DeviceAnswer),
});
export type Sitting = z.infer<typeof Sitting>;

export const LateStatus = z.enum(['counted', 'waiting', 'refused']);
export type LateStatus = z.infer<typeof LateStatus>;

export const Outcome = z.object({
  score: z.number(),
  correct: z.int(),
  partial: z.int(),
  wrong: z.int(),
  unanswered: z.int(),
});
export type Outcome = z.infer<typeof Outcome>;

export const Result = z.object({
  state: AttemptState,
  submittedAt: Instant,
  /** Null while scores are held. */
  figures: Outcome.extend({
    rank: z.int(),
    outOf: z.int(),
    /** Among all the test's batches. Null while only the student's own has sat it. */
    overall: z.object({ rank: z.int(), outOf: z.int() }).nullable(),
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

export const Verdict = z.enum(['correct', 'partial', 'wrong', 'unanswered', ...Ruling.options]);
export type Verdict = z.infer<typeof Verdict>;

export const ReviewedQuestion = KeyedQuestion.extend({
  response: StudentResponse.nullable(),
  verdict: Verdict,
  earned: z.number(),
  seconds: z.int(),
  /** Since answered rightly in the notebook. */
  mastered: z.boolean(),
});
export type ReviewedQuestion = z.infer<typeof ReviewedQuestion>;

export const RankedStudent = Person.extend({
  /** Null for a student who has not started. */
  state: AttemptState.nullable(),
  submittedAt: Instant.nullable(),
  score: z.number().nullable(),
  batchName: z.string(),
  /** In the student's batch. */
  rank: z.int().nullable(),
  overallRank: z.int().nullable(),
  extraMin: z.int(),
});
export type RankedStudent = z.infer<typeof RankedStudent>;

export const LateChange = z.object({
  number: z.int(),
  before: StudentResponse.nullable(),
  after: StudentResponse.nullable(),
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

export const AnalysedQuestion = z.object({
  id: Id,
  /** How many chose each option. */
  optionCounts: z.array(z.int()),
  answered: z.int(),
  /** How many gave an accepted answer in full. */
  correct: z.int(),
  /** Set when most of the strongest students who answered gave this one answer, which is against the key. */
  doubt: z.object({ answer: z.string(), gaveIt: z.int(), of: z.int() }).nullable(),
});
export type AnalysedQuestion = z.infer<typeof AnalysedQuestion>;

export const Analysis = z.object({
  sat: z.int(),
  /** Equal bands of score, lowest first. A band holds its lower end, and the last one both. */
  spread: z.array(z.object({ from: z.number(), to: z.number(), students: z.int() })),
  questions: z.array(AnalysedQuestion),
});
export type Analysis = z.infer<typeof Analysis>;

const Place = z.object({ score: z.number(), rank: z.int(), overallRank: z.int() });

export const RescorePreview = z.object({
  sat: z.int(),
  scoresChanged: z.int(),
  ranksChanged: z.int(),
  /** The first of those whose score or rank changes, in their new order. */
  moves: z.array(Person.extend({ before: Place, after: Place })),
});
export type RescorePreview = z.infer<typeof RescorePreview>;
