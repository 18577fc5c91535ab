import * as z from 'zod';
import { feature, STAFF } from './core/endpoint';
import { ById, Done, Id, Instant, Person, Title } from './core/fields';
import { parseNumber } from './examKeys';
import { BatchIds } from './examShapes';

const MAX_STUDENTS = 10_000;

const Score = z.number().min(0).max(10_000).multipleOf(0.01, 'two_decimals');

/** A null score is an absence. */
const Entry = z.object({ studentId: Id, score: Score.nullable() });

export const MarkSheetDetails = z.object({
  title: Title,
  batchIds: BatchIds,
  heldAt: Instant,
  maxScore: Score.min(1),
});
export type MarkSheetDetails = z.infer<typeof MarkSheetDetails>;

export const UnreadRow = z.object({
  row: z.int(),
  about: z.string(),
  code: z.enum([
    'student_unknown',
    'student_ambiguous',
    'student_mismatch',
    'student_repeated',
    'marks_unreadable',
  ]),
});
export type UnreadRow = z.infer<typeof UnreadRow>;

/** Tests that were written on paper. Each is a test with no questions, whose scores a teacher enters. */
export const markSheets = feature('markSheets', {
  save: {
    summary: 'Create or correct a test that was written on paper',
    method: 'PUT',
    path: '/mark-sheets/:id',
    roles: STAFF,
    params: ById,
    body: MarkSheetDetails,
    reply: Done,
  },
  get: {
    summary: 'A paper test with each student’s marks',
    method: 'GET',
    path: '/mark-sheets/:id',
    roles: STAFF,
    params: ById,
    reply: z.object({
      details: MarkSheetDetails,
      students: z.array(Person.extend({ rollNumber: z.string().nullable(), score: z.number().nullable() })),
    }),
  },
  enter: {
    summary: 'Set the marks of the students named, and show the test to students and parents',
    method: 'PUT',
    path: '/mark-sheets/:id/marks',
    roles: STAFF,
    params: ById,
    body: z.object({ entries: z.array(Entry).max(MAX_STUDENTS) }),
    reply: Done,
  },
  read: {
    summary: 'Match the rows of an uploaded spreadsheet to the test’s students, without saving',
    method: 'POST',
    path: '/mark-sheets/:id/read',
    roles: STAFF,
    params: ById,
    body: z.object({ fileId: Id }),
    reply: z.object({ entries: z.array(Entry), unread: z.array(UnreadRow) }),
  },
});

const ABSENT = /^(|a|ab|abs|absent|na|n\/a|-+|–|अनुपस्थित)\.?$/i;

/**
 * A mark as a teacher writes it: null for an absence, and undefined for what is no mark.
 * Negative marking can take a total below 0, which counts as 0, as it does online.
 */
export function paperScore(typed: string, maxScore: number) {
  const text = typed.trim();
  if (ABSENT.test(text)) return null;
  const total = parseNumber(
    text.replace(/\/\s*([\d.]+)$/, (all, outOf) => (Number(outOf) === maxScore ? '' : all)),
  );
  if (total === undefined || Math.abs(total) > maxScore) return undefined;
  return Score.safeParse(Math.max(0, total)).data;
}
