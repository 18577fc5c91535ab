import * as z from 'zod';
import { feature, STAFF } from './core/endpoint';
import { ById, Done, Id } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import {
  AnswerDelivery,
  Exam,
  ExamDetails,
  LateDelivery,
  RankedStudent,
  Result,
  ReviewedQuestion,
  Sitting,
} from './examShapes';

export const exams = feature('exams', {
  list: {
    summary: 'One’s tests: those still to sit or running, or those that are over',
    method: 'GET',
    path: '/exams',
    roles: ['student', ...STAFF],
    query: PageQuery.extend({ when: z.enum(['current', 'past']) }),
    reply: pageOf(Exam),
  },
  get: {
    summary: 'One test, without its questions',
    method: 'GET',
    path: '/exams/:id',
    roles: ['student', ...STAFF],
    params: ById,
    reply: Exam,
  },

  paper: {
    summary: 'A test with its questions and keys, for editing',
    method: 'GET',
    path: '/exams/:id/paper',
    roles: STAFF,
    params: ById,
    reply: z.object({ details: ExamDetails, revision: z.int(), hasAttempts: z.boolean() }),
  },
  save: {
    summary: 'Create or correct a test',
    method: 'PUT',
    path: '/exams/:id',
    roles: STAFF,
    params: ById,
    body: z.object({
      details: ExamDetails,
      /** The revision that the editor started from, or 0 for a new test. */
      basedOn: z.int().min(0),
      /** Names one open editor, so that its own repeat is not taken for someone else's change. */
      editorId: Id,
    }),
    reply: Done,
  },
  remove: {
    summary: 'Delete a test that nobody has started',
    method: 'DELETE',
    path: '/exams/:id',
    roles: STAFF,
    params: ById,
    reply: Done,
  },
  close: {
    summary: 'Close a test now, and submit those still writing',
    method: 'POST',
    path: '/exams/:id/close',
    roles: STAFF,
    params: ById,
    reply: Done,
  },
  release: {
    summary: 'Release results, keys and solutions',
    method: 'POST',
    path: '/exams/:id/release',
    roles: STAFF,
    params: ById,
    reply: Done,
  },

  start: {
    summary: 'Start an attempt, or open the running one on this device',
    method: 'POST',
    path: '/exams/:id/attempt',
    roles: ['student'],
    params: ById,
    body: z.object({ deviceId: Id }),
    reply: Sitting,
  },
  saveAnswers: {
    summary: 'Save answers to a running attempt',
    method: 'PUT',
    path: '/attempts/:id/answers',
    roles: ['student'],
    params: ById,
    body: AnswerDelivery,
    reply: Done,
  },
  submit: {
    summary:
      'Submit with all unconfirmed answers; after an auto-submit this is the device’s one late delivery',
    method: 'POST',
    path: '/attempts/:id/submit',
    roles: ['student'],
    params: ById,
    body: AnswerDelivery,
    reply: Done,
  },
  result: {
    summary: 'An attempt’s score, rank and comparison',
    method: 'GET',
    path: '/attempts/:id/result',
    roles: ['student', 'parent'],
    params: ById,
    reply: Result,
  },
  review: {
    summary: 'An attempt question by question, after release',
    method: 'GET',
    path: '/attempts/:id/review',
    roles: ['student', 'parent'],
    params: ById,
    reply: z.object({ questions: z.array(ReviewedQuestion) }),
  },

  progress: {
    summary: 'How many have finished a test or are writing it, and how they did',
    method: 'GET',
    path: '/exams/:id/progress',
    roles: STAFF,
    params: ById,
    reply: z.object({ writing: z.int(), sat: z.int(), average: z.number(), top: z.number() }),
  },
  ranks: {
    summary: 'The rank list, with absent students last',
    method: 'GET',
    path: '/exams/:id/ranks',
    roles: STAFF,
    params: ById,
    query: PageQuery,
    reply: pageOf(RankedStudent),
  },
  lateDeliveries: {
    summary: 'Answers that arrived after an auto-submit, and what they change',
    method: 'GET',
    path: '/exams/:id/late-deliveries',
    roles: STAFF,
    params: ById,
    query: PageQuery,
    reply: pageOf(LateDelivery),
  },
  decideLateDelivery: {
    summary: 'Count or refuse a late delivery',
    method: 'PUT',
    path: '/late-deliveries/:id',
    roles: STAFF,
    params: ById,
    body: z.object({ status: z.enum(['counted', 'refused']) }),
    reply: Done,
  },
});
